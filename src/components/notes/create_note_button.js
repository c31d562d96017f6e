import {useNavigation} from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import {FilledButton} from '../common/button';
import {FloatingButton} from '../common/floating_button';

export function CreateNoteButton({isFloating}) {
  const navigation = useNavigation();
  const Button = isFloating ? FloatingButton : FilledButton;
  return (
    <Button
      icon={SquarePen}
      label="New note"
      onPress={() => navigation.navigate('Note', {localId: null})}
    />
  );
}
