import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {ResumableZoom, fitContainer} from 'react-native-zoom-toolkit';
import {IconButton} from '../common/icon_button';
import {Overlay} from '../common/overlay';
import {ScreenContainer} from '../common/screen_container';
import {useBackHandler} from '../common/use_back_handler';
import {HeaderBar, HeaderTitle} from '../header/header_bar';

export function ImageViewer({image, onClose}) {
  const [viewportSize, setViewportSize] = useState(null);
  useBackHandler(onClose);
  return (
    <Overlay>
      <ScreenContainer>
        <HeaderBar>
          <IconButton icon={X} label="Close image" onPress={onClose} />
          <HeaderTitle>{image.label}</HeaderTitle>
        </HeaderBar>
        <View
          onLayout={event => setViewportSize(event.nativeEvent.layout)}
          style={styles.viewport}>
          {viewportSize && (
            <ResumableZoom extendGestures>
              <Image
                accessibilityIgnoresInvertColors
                resizeMethod="scale"
                resizeMode="contain"
                source={{uri: image.uri}}
                style={fitContainer(image.aspectRatio, viewportSize)}
              />
            </ResumableZoom>
          )}
        </View>
      </ScreenContainer>
    </Overlay>
  );
}

const styles = StyleSheet.create({viewport: {flex: 1, overflow: 'hidden'}});
