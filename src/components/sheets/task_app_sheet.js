import ListTodo from 'lucide-react-native/icons/list-todo';
import {OptionSheet} from './option_sheet';

export function TaskAppSheet({apps, selectedAppId, onClose}) {
  const options = apps.map(({id, name}) => ({
    id,
    title: name,
    icon: ListTodo,
    isSelected: id === selectedAppId,
  }));
  return (
    <OptionSheet
      onClose={onClose}
      options={options}
      title="Choose a task app"
    />
  );
}
