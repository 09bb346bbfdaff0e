import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Retour',
  cancel: 'Annuler',
  retry: 'Réessayer',
  openSettings: 'Ouvrir les réglages',
  enableLocation: 'Activer la localisation',
  saveFailed: 'Modification non enregistrée. Vérifiez le stockage du téléphone, puis réessayez.',
  offline: 'Hors ligne — données non actualisées',
  staleData: 'Données peut-être périmées',
  outsideCoverage: 'Pas encore disponible ici',
  coverageStatement:
    'Créneau couvre le quartier des Batignolles, dans le 17e. D’autres quartiers suivront.',
  meters: '{{value, number}} m',
  kilometers: '{{value, number}} km',
  minutes: '{{value, number}} min',
  percent: '{{value, number}} %',
  age: {
    xSeconds: 'il y a {{count}} s',
    xMinutes: 'il y a {{count}} min',
    xHours: 'il y a {{count}} h',
    xDays_one: 'il y a {{count}} jour',
    xDays_other: 'il y a {{count}} jours',
    xMonths_one: 'il y a {{count}} mois',
    xMonths_other: 'il y a {{count}} mois',
    xYears_one: 'il y a {{count}} an',
    xYears_other: 'il y a {{count}} ans',
  },
  tabs: { Map: 'Carte', Saved: 'Favoris', Preferences: 'Préférences', About: 'À propos' },
  renderError: {
    title: 'Un problème est survenu',
    message: 'Vos préférences et vos favoris sont intacts.',
  },
  startupError: {
    title: 'Créneau n’a pas pu démarrer',
    message:
      'Rien n’a été supprimé. Vérifiez qu’il reste de l’espace sur le téléphone, puis réessayez.',
  },
};
