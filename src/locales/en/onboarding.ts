const WITHOUT_LOCATION =
  'You can still search an address and see the spots around it, but guidance needs your location.';

export const onboarding = {
  next: 'Next',
  getStarted: 'Get started',
  continue: 'Continue',
  finish: 'Open the map',
  cardProgress: 'Page {{cardNumber}} of {{cardCount}}',
  stepProgress: 'Step {{stepNumber}} of {{stepCount}}',
  intro: {
    liveMap: {
      title: 'See free spots, live',
      message:
        'Green streets have three or more free spots, amber ones one or two. The map updates as you drive.',
    },
    guidance: {
      title: 'Drive to the spot itself',
      message:
        'Créneau guides you to one spot and tells you which side it’s on. If it’s taken, one tap finds another.',
    },
    signage: {
      title: 'Signs always come first',
      message:
        'What you see here is indicative. On-site signs, road markings and parking meters always take precedence.',
    },
  },
  vehicle: {
    title: 'What do you drive?',
    message: 'We only suggest spots that fit.',
  },
  strategy: {
    title: 'How do you like to park?',
    message: 'You can change this at any time.',
  },
  location: {
    title: 'Find spots around you',
    message: 'Allow location to see yourself on the map and be guided to a spot.',
    privacy: 'Your position is never stored, shared or sold.',
    skip: 'Continue without location',
    precise: { title: 'Location is on', message: 'Créneau can guide you right to your spot.' },
    approximate: {
      title: 'Your location is approximate',
      message: 'Turn on precise location so that Créneau can guide you to a spot.',
    },
    denied: { title: 'Location is off', message: WITHOUT_LOCATION },
    blocked: { title: 'Location is off for Créneau in Settings', message: WITHOUT_LOCATION },
    servicesOff: { title: 'Location is off on this phone', message: WITHOUT_LOCATION },
  },
  alerts: {
    title: 'Know when a spot is close',
    message: 'Alerts are optional, and only come while the app is open.',
  },
};
