export const preferences = {
  title: 'Preferences',
  vehicle: {
    title: 'Vehicle size',
    placeholder: 'Choose a size',
    example: {
      none: 'Pick the size closest to your vehicle',
      cityCar: 'Like a Renault Twingo or Fiat 500',
      compact: 'Like a Peugeot 308 or Volkswagen Golf',
      sedan: 'Like a Peugeot 508 or Tesla Model 3',
      suv: 'Like a Peugeot 5008 or Toyota RAV4',
      van: 'Like a Renault Trafic or Citroën Jumpy',
    },
  },
  spotTypes: {
    title: 'Spot types',
    standardDescription: 'Open to everyone',
    footnote: 'Créneau can’t check permits. Only choose reserved spots that you may use.',
  },
  strategy: {
    title: 'Parking strategy',
    recommended: 'Recommended',
    closest: { name: 'Closest', description: 'Most direct, but less certain' },
    balanced: { name: 'Balanced', description: 'A short trip with good odds' },
    maxChances: {
      name: 'Maximize my chances',
      description: 'Best odds, possibly farther',
    },
  },
  drivingTitle: 'While driving',
  alerts: {
    title: 'Nearby spot alerts',
    description: 'A notification as you approach a free spot that fits.',
    deniedTitle: 'Notifications are off for Créneau',
    deniedMessage: 'Allow them in your phone’s Settings, then turn alerts on here.',
  },
  voice: { title: 'Voice guidance', description: 'Speaks each turn and the side of the street.' },
  units: { title: 'Units', metric: 'Metric (m, km)' },
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  language: { title: 'Language', system: 'System', en: 'English', fr: 'Français' },
};
