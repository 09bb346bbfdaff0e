import type { map as english } from '../en/map';

export const map: typeof english = {
  search: 'Où allez-vous ?',
  searchDestination: 'Chercher une destination',
  changeDestination: 'Destination : {{label}}. Modifier',
  clearDestination: 'Effacer la destination',
  live: 'En direct · {{age}}',
  updated: 'Mise à jour {{age}}',
  feedError: 'Échec de l’actualisation, nouvel essai',
  recenter: 'Recentrer la carte',
  legend: {
    high: '3+ places',
    low: '1–2',
    none: '0',
    description:
      'Places libres par rue : vert épais à partir de 3, orange pour 1 ou 2, gris fin pour aucune. Les rues hachurées ne sont peut-être plus à jour.',
  },
  spotPin: 'Stationnement : {{street}}',
  destinationPin: 'Destination : {{label}}',
  noSpotOnSegment: '{{street}} : aucune place libre pour vous sur cette portion.',
  nearDriver: 'Places à proximité',
  nearDestination: 'Près de l’arrivée',
  locating: 'Localisation en cours…',
  loading: 'Recherche de places',
  suggestion: 'Suggestion {{rank}} : {{summary}}',
  chance: '{{percent}} de chances qu’elle soit libre',
  go: 'Y aller',
  guidanceNeedsLocation: 'Le guidage a besoin de votre position exacte.',
  includeStandard: 'Inclure les places standard',
  openPreferences: 'Ouvrir les préférences',
  notice: {
    offline: {
      title: 'Rien à afficher pour l’instant',
      message: 'Les places libres apparaîtront dès le retour du réseau.',
    },
    feedError: {
      title: 'Impossible de charger les places',
      message: 'Créneau ne répond pas. Nous réessayons automatiquement.',
    },
    outsideCoverage: { title: 'Vous allez aux Batignolles ?' },
    locationDenied: {
      title: 'Créneau ignore où vous êtes',
      message: 'Autorisez la localisation pour le guidage, ou cherchez une adresse.',
    },
    locationApproximate: {
      title: 'Votre position est approximative',
      message: 'Activez la position exacte pour le guidage, ou cherchez une adresse.',
    },
    locationServicesOff: {
      title: 'La localisation est désactivée',
      message: 'Activez-la sur ce téléphone pour le guidage, ou cherchez une adresse.',
    },
    noSuchType: 'Aucune place des types choisis à moins de 800 m.',
    noneLargeEnough: 'Les places à moins de 800 m sont trop petites pour votre véhicule.',
    allTaken: 'Toutes les places qui vous conviennent à moins de 800 m sont occupées.',
  },
};
