// The app's own components and tokens, which the workbench is built from.

export { Button } from '../../../packages/mobile/src/components/common/Button';
export { Card } from '../../../packages/mobile/src/components/common/Card';
export { Chip } from '../../../packages/mobile/src/components/common/Chip';
export { EmptyState } from '../../../packages/mobile/src/components/common/EmptyState';
export { FieldError } from '../../../packages/mobile/src/components/common/FieldError';
export { Icon } from '../../../packages/mobile/src/components/common/Icon';
export { IconButton } from '../../../packages/mobile/src/components/common/IconButton';
export { LineBadge } from '../../../packages/mobile/src/components/common/LineBadge';
export { Notice } from '../../../packages/mobile/src/components/common/Notice';
export { SegmentedControl } from '../../../packages/mobile/src/components/common/SegmentedControl';
export { Text } from '../../../packages/mobile/src/components/common/Text';
export { TextField } from '../../../packages/mobile/src/components/common/TextField';
export { Touchable } from '../../../packages/mobile/src/components/common/Touchable';
export {
  createThemedStyles,
  ThemeContext,
  useTheme,
} from '../../../packages/mobile/src/theme/ThemeContext';
export {
  fonts,
  radii,
  shadows,
  sizes,
  spacing,
  themes,
  type Tone,
} from '../../../packages/mobile/src/theme/tokens';
export { default as markUrl } from '../../../packages/mobile/branding/mark.svg';
