import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '../../components/common/app_text';
import {ScreenContainer} from '../../components/common/screen_container';
import {useBottomPadding} from '../../components/common/use_bottom_padding';
import {ScreenHeader} from '../../components/header/screen_header';
import {SPACING} from '../../theme/layout';

export function LicenceScreen({route}) {
  const {name, text} = route.params;
  const bottomPadding = useBottomPadding();
  return (
    <ScreenContainer>
      <ScreenHeader title={name} />
      <ScrollView contentContainerStyle={[styles.content, bottomPadding]}>
        <AppText selectable variant="excerpt">
          {text}
        </AppText>
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm},
});
