import {IconButton} from '../common/icon_button';

/** `action` comes from `createNoteActions`. A destructive one ignores `color`. */
export function NoteActionButton({action, color, ...props}) {
  return (
    <IconButton
      color={action.isDestructive ? 'error' : color}
      icon={action.icon}
      isDisabled={action.isDisabled}
      label={action.title}
      {...props}
    />
  );
}
