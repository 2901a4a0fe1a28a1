// The backdrop's colours.

const lightPalette = {
  land: '#ECEFE9',
  denseLand: '#E8E9E4',
  street: '#FAFBF9',
  avenue: '#FFFFFF',
  avenueCasing: '#DCDFD9',
  highway: '#F8DFA6',
  park: '#D2E6CB',
  water: '#B3D4F2',
  label: '#61646C',
};

export type Palette = typeof lightPalette;

export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: lightPalette,
  dark: {
    land: '#212429',
    denseLand: '#24262C',
    street: '#2C3036',
    avenue: '#383C44',
    avenueCasing: '#1C1E22',
    highway: '#5A5038',
    park: '#1E3329',
    water: '#1B3A5C',
    label: '#A2A5AD',
  },
};
