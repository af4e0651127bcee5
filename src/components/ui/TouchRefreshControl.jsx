import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics.js';
import { FrostedPanel } from './FrostedPanel.jsx';
import { Icon } from './Icon.jsx';
import { Spinner } from './Spinner.jsx';

const FULL_PULL = 110;
const BADGE_SIZE = 40;
const BADGE_TRAVEL = 56;

function Badge({ share, top, isSpinning }) {
  const { t } = useTranslation();
  const transform = [
    { translateY: share * BADGE_TRAVEL - BADGE_SIZE },
    { rotate: `${share * 360}deg` },
  ];
  return (
    <FrostedPanel
      {...(isSpinning && {
        role: 'progressbar',
        'aria-label': t('refreshing'),
      })}
      style={[styles.badge, { top, opacity: share, transform }]}
    >
      {isSpinning ? (
        <Spinner />
      ) : (
        <Icon
          glyph={RefreshCw}
          size={18}
          tone={share === 1 ? 'accent' : 'secondary'}
        />
      )}
    </FrostedPanel>
  );
}

/** RefreshControl for a browser, where react-native-web's does nothing. */
export function TouchRefreshControl({
  refreshing,
  onRefresh,
  progressViewOffset = 0,
  children,
}) {
  const start = useRef(null);
  const [share, setShare] = useState(0);

  function begin({ currentTarget, touches }) {
    const isAtTop = currentTarget.firstChild.scrollTop <= 0;
    const { pageX, pageY } = touches[0];
    start.current = isAtTop && !refreshing && { pageX, pageY };
  }

  function reset() {
    start.current = null;
    setShare(0);
  }

  function follow({ touches }) {
    if (start.current) {
      const down = touches[0].pageY - start.current.pageY;
      if (down < Math.abs(touches[0].pageX - start.current.pageX)) {
        reset();
      } else {
        setShare(Math.min(1, down / FULL_PULL));
      }
    }
  }

  function release() {
    if (share === 1) {
      onRefresh();
    }
    reset();
  }

  return (
    <View
      onTouchStart={begin}
      onTouchMove={follow}
      onTouchEnd={release}
      onTouchCancel={reset}
      style={styles.fill}
    >
      {children}
      {(refreshing || share > 0) && (
        <Badge
          share={refreshing ? 1 : share}
          top={progressViewOffset}
          isSpinning={refreshing}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  badge: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
