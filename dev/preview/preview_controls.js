const GALLERY_IMAGE_PATH = '/gallery/hills.png';
const BACKGROUND_DURATION_MS = 2 * 60 * 1000;

export async function addGalleryImage({fileStorage, imagePicker}) {
  const response = await fetch('/sample_image.png');
  fileStorage.writeFile(
    GALLERY_IMAGE_PATH,
    new Uint8Array(await response.arrayBuffer()),
  );
  imagePicker.filePaths = [GALLERY_IMAGE_PATH];
}

/** Events that a phone would supply, for the control page and the screenshots. */
export function createPreviewControls(services, rootStore) {
  const {appState, clock, shareReceiver} = services;
  return {
    rootStore,
    services,

    simulateBackground() {
      appState.emit('background');
      clock.offsetMs += BACKGROUND_DURATION_MS;
      appState.emit('active');
    },

    shareLink() {
      shareReceiver.sendShare({
        subject: 'A walk along the Tagus',
        text: 'https://example.org/walks/tagus',
      });
    },

    shareImages() {
      shareReceiver.sendShare({
        text: 'View from the castle wall, best after five.',
        filePaths: [GALLERY_IMAGE_PATH, GALLERY_IMAGE_PATH],
      });
    },
  };
}
