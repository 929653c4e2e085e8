import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface FenceMapProps {
  center: Coordinates;
  radiusM: number;
  /** The device's position, when it is known. */
  position: Coordinates | null;
  accentColor: string;
  isDark: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface PdfViewProps {
  /** The URI of a local file. */
  uri: string;
  onError: (error: unknown) => void;
  style?: StyleProp<ViewStyle>;
}

/** Mounted while the picker is open. Calls exactly one of its two callbacks. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`: a wall-clock value with no time zone. */
  value: string;
  title: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}

export interface PlatformViews {
  /** Null when the build has no map key; screens then draw a diagram. */
  FenceMap: ComponentType<FenceMapProps> | null;
  PdfView: ComponentType<PdfViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
