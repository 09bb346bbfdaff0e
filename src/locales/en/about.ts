export const about = {
  title: 'About & privacy',
  appName: 'Créneau',
  tagline: 'Street parking in Paris, live',
  version: 'Version {{version}}',
  serviceTitle: 'Good to know',
  coverageTitle: 'Coverage',
  signageTitle: 'Signs come first',
  privacy: {
    title: 'Privacy',
    location: {
      title: 'Used only while the app is open',
      description:
        'Your location shows you on the map and computes your route. It is never stored, shared or sold.',
    },
    server: {
      title: 'Sent for routes, never kept',
      description:
        'Your position and searches go to our server to compute routes and find addresses. The server does not keep them.',
    },
    device: {
      title: 'No account',
      description: 'Your preferences and saved destinations are stored on your phone.',
    },
    map: {
      title: 'Base map by Google',
      description:
        'To draw the map, Google receives the area on screen and technical data about your phone.',
    },
  },
  analytics: {
    title: 'Analytics',
    label: 'Anonymous usage analytics',
    on: 'On. Thank you for your help.',
    off: 'Off. No usage event is sent.',
    footnote:
      'Only the name of an action is sent, such as “guidance started”, and added to a daily count. It carries no location and no identifier.',
  },
  credits: {
    title: 'Data credits',
    openFailed: 'Couldn’t open {{url}}',
    streets: { source: '© OpenStreetMap contributors', description: 'Streets and routes · ODbL' },
    bays: { source: 'Ville de Paris', description: 'Parking bays · ODbL' },
    addresses: { source: 'Base Adresse Nationale', description: 'Addresses · Licence Ouverte 2.0' },
    zones: { source: 'INSEE and IGN', description: 'Area boundaries · Licence Ouverte' },
    map: { source: 'Google Maps', description: 'Base map · Terms of use' },
  },
};
