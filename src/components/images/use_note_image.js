import {reaction} from 'mobx';
import {useEffect, useState} from 'react';
import {Image} from 'react-native';
import {useStores} from '../common/app_context';

// Android can show a data: URI, but Image.getSize rejects it.
const EMBEDDED_IMAGE_SIZE = {width: 640, aspectRatio: 4 / 3};

async function loadSizedImage(imageStore, request) {
  const image = await imageStore.loadImage(request);
  if (image.state !== 'loaded') {
    return image;
  }
  return new Promise(resolve => {
    Image.getSize(
      image.uri,
      (width, height) =>
        resolve({...image, width, aspectRatio: width / height}),
      () =>
        resolve(
          image.uri.startsWith('data:')
            ? {...image, ...EMBEDDED_IMAGE_SIZE}
            : {state: 'unavailable'},
        ),
    );
  });
}

/** Returns the image's state, and a function that loads it at the user's request. */
export function useNoteImage({source, category, remoteId}) {
  const {imageStore, syncStore} = useStores();
  const [image, setImage] = useState({state: 'loading'});
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const allowExternal = requestCount > 0;
    loadSizedImage(imageStore, {
      source,
      category,
      remoteId,
      allowExternal,
    }).then(loadedImage => {
      if (isCurrent) {
        setImage(loadedImage);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [category, imageStore, remoteId, requestCount, source]);

  // A completed sync shows that the server is reachable again.
  useEffect(() => {
    if (image.state !== 'offline') {
      return undefined;
    }
    return reaction(
      () => syncStore.lastSyncAt,
      () => setRequestCount(count => count + 1),
    );
  }, [image.state, syncStore]);

  function requestImage() {
    setImage({state: 'loading'});
    setRequestCount(requestCount + 1);
  }

  return [image, requestImage];
}
