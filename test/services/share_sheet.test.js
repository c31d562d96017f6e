import {Share} from 'react-native';
import {shareSheet} from '../../src/services/share_sheet';

const CONTENT = {title: 'Seeds', text: 'basil'};

test('shares the text with its title as the subject', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({action: Share.sharedAction});

  await shareSheet.shareText(CONTENT);

  expect(Share.share).toHaveBeenCalledWith(
    {title: 'Seeds', message: 'basil'},
    {subject: 'Seeds'},
  );
});

test('resolves when the user dismisses the sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({action: Share.dismissedAction});

  await expect(shareSheet.shareText(CONTENT)).resolves.toBeUndefined();
});

test('rejects with openFailed when the sheet does not open', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('Failed to open'));

  await expect(shareSheet.shareText(CONTENT)).rejects.toMatchObject({
    code: 'openFailed',
  });
});
