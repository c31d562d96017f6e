import {observer} from 'mobx-react';
import {Underlay} from '../common/overlay';
import {CategorySheet} from '../sheets/category_sheet';
import {OptionSheet} from '../sheets/option_sheet';
import {TaskAppSheet} from '../sheets/task_app_sheet';
import {ConfirmationDialog} from './confirmation_dialog';
import {TextDialog} from './text_dialog';

const COMPONENTS_BY_TYPE = {
  category: CategorySheet,
  confirmation: ConfirmationDialog,
  option: OptionSheet,
  taskApp: TaskAppSheet,
  text: TextDialog,
};

/** Shows the current request of `dialogStore` above `children`. */
export const DialogHost = observer(({dialogStore, children}) => {
  const {request} = dialogStore;
  const RequestComponent = COMPONENTS_BY_TYPE[request?.type];
  return (
    <>
      <Underlay isCovered={request !== null}>{children}</Underlay>
      {request && (
        <RequestComponent
          key={request.id}
          {...request.props}
          onClose={answer => dialogStore.answerRequest(request, answer)}
        />
      )}
    </>
  );
});
