import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { colors, getTintFill, radii } from '../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export const iconFont = Ionicons.font;

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = colors.text }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}

export function IconTile({ name, size = 42, color = colors.accentText }: IconProps): ReactElement {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radii.control,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: getTintFill(color),
      }}
    >
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}
