import type { IconName } from '@/components/ui/Icon';
import { palettes, skyColors, type ColorScheme } from '@/constants/colors';
import type { HapticName } from '@/lib/haptics';
import type { ScanResult } from '@/lib/scanning';

interface ResultAppearance {
  fill: string;
  /** The scheme whose text color is legible on `fill`. */
  scheme: ColorScheme;
  icon: IconName;
  /** Played in order. */
  haptics: HapticName[];
}

const { success, accent, primary, danger, text, surfaceMuted } = palettes.dark;

const unknownAppearance: ResultAppearance = {
  fill: text,
  scheme: 'light',
  icon: 'help-circle',
  haptics: ['error'],
};

const failureAppearance: ResultAppearance = {
  fill: surfaceMuted,
  scheme: 'dark',
  icon: 'cloud-offline',
  haptics: ['warning', 'warning'],
};

/** Each answer differs from the others in color, icon and haptic alike. */
export const resultAppearances: Record<ScanResult['kind'], ResultAppearance> = {
  pending: { fill: surfaceMuted, scheme: 'dark', icon: 'hourglass', haptics: [] },
  checkedIn: { fill: success, scheme: 'light', icon: 'checkmark-circle', haptics: ['success'] },
  alreadyCheckedIn: { fill: accent, scheme: 'light', icon: 'warning', haptics: ['warning'] },
  wrongSession: { fill: primary, scheme: 'light', icon: 'calendar', haptics: ['warning', 'error'] },
  windowClosed: {
    fill: skyColors.sunset.light,
    scheme: 'light',
    icon: 'time',
    haptics: ['error', 'warning'],
  },
  cancelled: { fill: danger, scheme: 'light', icon: 'close-circle', haptics: ['error', 'error'] },
  unknown: unknownAppearance,
  foreign: { ...unknownAppearance, icon: 'qr-code' },
  unanswered: failureAppearance,
  failed: { ...failureAppearance, icon: 'alert-circle' },
};
