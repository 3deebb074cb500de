import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { maxFontScale, typographyByDirection, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useDirection } from '@/hooks/useDirection';
import { isolateParagraphs } from '@/lib/bidi';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  children,
  ...textProps
}: AppTextProps) => {
  const { colors } = useTheme();
  const direction = useDirection();
  const variantStyle = typographyByDirection[direction][variant];

  return (
    <Text
      maxFontSizeMultiplier={variantStyle.fontFamily ? maxFontScale.display : maxFontScale.system}
      style={[
        variantStyle,
        { color: colors[color], writingDirection: direction },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    >
      {typeof children === 'string' ? isolateParagraphs(children, direction) : children}
    </Text>
  );
};
