export interface Palette {
  background: string;
  surface: string;
  card: string;
  cardBorder: string;
  field: string;
  selected: string;
  tabBar: string;
  divider: string;
  outline: string;
  scrim: string;
  text: string;
  textSecondary: string;
  accent: string;
  onAccent: string;
  neutral: string;
  neutralTint: string;
  success: string;
  successTint: string;
  warning: string;
  warningFill: string;
  warningTint: string;
  danger: string;
  dangerTint: string;
}

export const darkPalette: Palette = {
  background: '#000000',
  surface: '#1C1C1C',
  card: '#1C1C1C',
  cardBorder: '#1C1C1C',
  field: '#222222',
  selected: '#363636',
  tabBar: '#111111',
  divider: '#363636',
  outline: '#8A8A8A',
  scrim: '#000000B3',
  text: '#FFFFFF',
  textSecondary: '#ADADAD',
  accent: '#62C268',
  onAccent: '#000000',
  neutral: '#ADADAD',
  neutralTint: '#2E2E2E',
  success: '#62C268',
  successTint: '#1F3020',
  warning: '#FFA500',
  warningFill: '#FFA500',
  warningTint: '#33250A',
  danger: '#FF8080',
  dangerTint: '#382424',
};

export const lightPalette: Palette = {
  background: '#FFFFFF',
  surface: '#F6F6F6',
  card: '#FFFFFF',
  cardBorder: '#E0E0E0',
  field: '#F1F1F1',
  selected: '#E0E0E0',
  tabBar: '#F5F5F5',
  divider: '#E0E0E0',
  outline: '#767676',
  scrim: '#00000080',
  text: '#000000',
  textSecondary: '#626262',
  accent: '#62C268',
  onAccent: '#000000',
  neutral: '#626262',
  neutralTint: '#EDEDED',
  success: '#26702B',
  successTint: '#E5F0E6',
  warning: '#8A5300',
  warningFill: '#FFA500',
  warningTint: '#F8EEDD',
  danger: '#B71C1C',
  dangerTint: '#F9E6E6',
};
