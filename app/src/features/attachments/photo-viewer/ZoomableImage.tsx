import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Image, View, type GestureResponderEvent } from 'react-native';
import { useStrings } from '../../../i18n/language';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { createStylesHook } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { photoViewerStrings } from './strings';
import { CENTRE, changeZoom, followTouches, MAX_SCALE, NO_ZOOM, type Point } from './zoom';

/** iOS decodes an image at its layout size, so it is laid out larger and scaled down. */
const LAYOUT_SCALE = 4;
const BUTTON_FACTOR = 2;
const WHEEL_DELTA_PER_DOUBLING = 300;

interface PagePosition {
  pageX: number;
  pageY: number;
}

/** Zooms by pinch, mouse wheel or buttons, and pans by dragging. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactElement {
  const styles = useStyles();
  const strings = useStrings(photoViewerStrings);
  const frameRef = useRef<ComponentRef<typeof View>>(null);
  const lastTouches = useRef<Point[]>([]);
  const [frame, setFrame] = useState({ width: 0, height: 0, pageCentre: CENTRE });
  const [zoom, setZoom] = useState(NO_ZOOM);

  function measureFrame(): void {
    frameRef.current?.measure((_x, _y, width, height, pageX, pageY) =>
      setFrame({ width, height, pageCentre: { x: pageX + width / 2, y: pageY + height / 2 } }),
    );
  }

  function convertToPoint({ pageX, pageY }: PagePosition): Point {
    return { x: pageX - frame.pageCentre.x, y: pageY - frame.pageCentre.y };
  }

  function startGesture({ nativeEvent }: GestureResponderEvent): void {
    lastTouches.current = nativeEvent.touches.map(convertToPoint);
  }

  function continueGesture({ nativeEvent }: GestureResponderEvent): void {
    const [previous, current] = [lastTouches.current, nativeEvent.touches.map(convertToPoint)];
    lastTouches.current = current;
    setZoom((value) => followTouches(value, frame, previous, current));
  }

  function zoomBy(factor: number, point?: Point): void {
    setZoom((value) => changeZoom(value, frame, factor, point));
  }

  // React Native's types lack `onWheel`, which only the browser sends.
  const wheelProps = {
    onWheel: (event: PagePosition & { deltaY: number }) =>
      zoomBy(2 ** (-event.deltaY / WHEEL_DELTA_PER_DOUBLING), convertToPoint(event)),
  };
  const imageLayout = {
    width: frame.width * LAYOUT_SCALE,
    height: frame.height * LAYOUT_SCALE,
    transform: [
      { translateX: zoom.x },
      { translateY: zoom.y },
      { scale: zoom.scale / LAYOUT_SCALE },
    ],
  };

  return (
    <View style={styles.container}>
      <View
        ref={frameRef}
        accessible
        role="img"
        aria-label={label}
        style={styles.frame}
        onLayout={measureFrame}
        onStartShouldSetResponder={() => true}
        onResponderStart={startGesture}
        onResponderMove={continueGesture}
        {...wheelProps}
      >
        <View style={[styles.image, imageLayout]}>
          <Image source={{ uri }} resizeMode="contain" style={styles.container} />
        </View>
      </View>
      <Row gap="xxs" style={styles.buttons}>
        <IconButton
          label={strings.zoomOut}
          icon={ZoomOut}
          color="onMedia"
          isDisabled={zoom.scale === 1}
          onPress={() => zoomBy(1 / BUTTON_FACTOR)}
        />
        <IconButton
          label={strings.zoomIn}
          icon={ZoomIn}
          color="onMedia"
          isDisabled={zoom.scale === MAX_SCALE}
          onPress={() => zoomBy(BUTTON_FACTOR)}
        />
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1 },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    touchAction: 'none',
    userSelect: 'none',
  },
  image: { position: 'absolute', pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.scrim,
  },
}));
