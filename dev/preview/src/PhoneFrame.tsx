import { colors } from '@soako/mobile/src/theme';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MAX_WIDTH = 430;
const TALL_PHONE_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };

/** Gives the app a phone's width and safe areas. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(
    () => ({ x: 0, y: 0, width: Math.min(width, MAX_WIDTH), height }),
    [width, height],
  );
  return (
    <View style={{ flex: 1, alignItems: 'center', backgroundColor: colors.raised }}>
      <View
        style={{ flex: 1, width: frame.width, overflow: 'hidden', backgroundColor: colors.canvas }}
      >
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={height > 700 ? TALL_PHONE_INSETS : SMALL_PHONE_INSETS}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </View>
  );
}
