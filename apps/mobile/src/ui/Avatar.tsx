import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, getTintFill } from '../theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  color?: string;
}

export function Avatar({ name, size = 48, color = colors.accentText }: AvatarProps): ReactElement {
  const initials = name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: getTintFill(color),
      }}
    >
      <Text
        variant="button"
        allowFontScaling={false}
        style={{ color, fontSize: size / 3, lineHeight: size / 2 }}
      >
        {initials}
      </Text>
    </View>
  );
}
