import { useNavigation } from '@react-navigation/native';

/** Returns to the Map tab from any screen: to the detail of `spotId`, or to the suggestions. */
export function useShowMap(): (spotId?: string) => void {
  const navigation = useNavigation();
  return (spotId) =>
    navigation.navigate('Tabs', { screen: 'Map', params: { spotId } }, { pop: true });
}
