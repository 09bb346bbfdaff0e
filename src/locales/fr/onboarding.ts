import type { onboarding as english } from '../en/onboarding';

const WITHOUT_LOCATION =
  'Vous pouvez chercher une adresse et voir les places alentour, mais le guidage a besoin de votre position.';

export const onboarding: typeof english = {
  next: 'Suivant',
  getStarted: 'Commencer',
  continue: 'Continuer',
  finish: 'Voir la carte',
  cardProgress: 'Page {{cardNumber}} sur {{cardCount}}',
  stepProgress: 'Étape {{stepNumber}} sur {{stepCount}}',
  intro: {
    liveMap: {
      title: 'Les places en direct',
      message:
        'En vert, les rues avec au moins trois places libres. En orange, une ou deux. La carte s’actualise en continu.',
    },
    guidance: {
      title: 'Jusqu’à votre place',
      message:
        'Créneau vous mène à une place précise et vous dit de quel côté. Déjà prise ? Un geste suffit pour en changer.',
    },
    signage: {
      title: 'La signalisation fait foi',
      message:
        'Nos informations sont indicatives. Les panneaux, le marquage au sol et les horodateurs priment toujours.',
    },
  },
  vehicle: {
    title: 'Que conduisez-vous ?',
    message: 'Nous ne vous proposons que des places à la taille de votre véhicule.',
  },
  strategy: {
    title: 'Votre priorité ?',
    message: 'Vous pourrez en changer plus tard.',
  },
  location: {
    title: 'Les places alentour',
    message: 'Autorisez la localisation pour vous situer sur la carte et profiter du guidage.',
    privacy: 'Votre position n’est jamais conservée, partagée ni vendue.',
    skip: 'Continuer sans localisation',
    precise: {
      title: 'Localisation activée',
      message: 'Créneau peut vous guider jusqu’à la place.',
    },
    approximate: {
      title: 'Votre position est approximative',
      message: 'Activez la position exacte pour que Créneau vous guide jusqu’à une place.',
    },
    denied: { title: 'Localisation refusée', message: WITHOUT_LOCATION },
    blocked: { title: 'Localisation désactivée dans les réglages', message: WITHOUT_LOCATION },
    servicesOff: { title: 'Localisation désactivée sur ce téléphone', message: WITHOUT_LOCATION },
  },
  alerts: {
    title: 'Ne ratez pas une place',
    message: 'Les alertes sont facultatives et n’arrivent que lorsque l’app est ouverte.',
  },
};
