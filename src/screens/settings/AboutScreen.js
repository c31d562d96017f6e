import {FlashList} from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import {StyleSheet, View} from 'react-native';
import {version} from '../../../app.json';
import licences from '../../../assets/licences.json';
import {AppText} from '../../components/common/app_text';
import {IconLabel} from '../../components/common/icon_label';
import {ListRow} from '../../components/common/list_row';
import {Logo} from '../../components/common/logo';
import {ScreenContainer} from '../../components/common/screen_container';
import {useBottomPadding} from '../../components/common/use_bottom_padding';
import {ScreenHeader} from '../../components/header/screen_header';
import {SPACING} from '../../theme/layout';

const LOGO_SIZE = 72;

function Introduction() {
  return (
    <View style={styles.introduction}>
      <Logo size={LOGO_SIZE} />
      <View>
        <AppText variant="title">Deckle</AppText>
        <AppText
          color="onSurfaceVariant"
          variant="metadata">{`Version ${version}`}</AppText>
      </View>
      <AppText color="onSurfaceVariant">
        Markdown notes for your own Nextcloud. Deckle collects nothing about
        you, and keeps your notes on this phone and your server only.
      </AppText>
      <AppText
        color="onSurfaceVariant"
        role="heading"
        style={styles.listTitle}
        variant="label">
        Open-source licences
      </AppText>
    </View>
  );
}

export function AboutScreen({navigation}) {
  return (
    <ScreenContainer>
      <ScreenHeader title="About Deckle" />
      <FlashList
        contentContainerStyle={useBottomPadding()}
        data={licences}
        keyExtractor={licence => licence.name}
        ListHeaderComponent={<Introduction />}
        renderItem={({item}) => (
          <ListRow
            icon={FileText}
            label={item.name}
            onPress={() => navigation.navigate('Licence', item)}>
            <IconLabel label={item.type} />
          </ListRow>
        )}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  introduction: {
    gap: SPACING.lg,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
  },
  listTitle: {marginTop: SPACING.md},
});
