import { Platform } from 'react-native';

/** A style that paints a CSS gradient. */
export const gradient = css =>
  Platform.select({
    web: { backgroundImage: css },
    default: { experimental_backgroundImage: css },
  });
