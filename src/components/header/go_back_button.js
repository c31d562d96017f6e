import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {IconButton} from '../common/icon_button';

export function GoBackButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ArrowLeft}
      label="Back"
      onPress={() => navigation.goBack()}
    />
  );
}
