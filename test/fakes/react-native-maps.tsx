import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Stands in for react-native-maps: each component is a view that exposes its props. */
export const PROVIDER_GOOGLE = 'google';

export const mapCommands = { animateCamera: jest.fn(), setCamera: jest.fn() };

export const Polyline = jest.fn((props) => <View testID="polyline" {...props} />);
export const Polygon = (props) => <View testID="polygon" {...props} />;
export const Circle = (props) => <View testID="circle" {...props} />;
export const Marker = (props) => <View testID="marker" {...props} />;

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => mapCommands);
  return <View testID="native-map" {...props} />;
}
