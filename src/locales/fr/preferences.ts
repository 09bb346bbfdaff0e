import type { preferences as english } from '../en/preferences';

export const preferences: typeof english = {
  title: 'Préférences',
  vehicle: {
    title: 'Gabarit du véhicule',
    placeholder: 'Choisir un gabarit',
    example: {
      none: 'Choisissez le gabarit le plus proche du vôtre',
      cityCar: 'Type Renault Twingo ou Fiat 500',
      compact: 'Type Peugeot 308 ou Volkswagen Golf',
      sedan: 'Type Peugeot 508 ou Tesla Model 3',
      suv: 'Type Peugeot 5008 ou Toyota RAV4',
      van: 'Type Renault Trafic ou Citroën Jumpy',
    },
  },
  spotTypes: {
    title: 'Types de places',
    standardDescription: 'Ouvertes à tous',
    footnote:
      'Créneau ne vérifie pas vos justificatifs. Ne cochez que les places réservées auxquelles vous avez droit.',
  },
  strategy: {
    title: 'Stratégie de recherche',
    recommended: 'Recommandé',
    closest: { name: 'Au plus près', description: 'Plus direct, mais moins de chances' },
    balanced: {
      name: 'Équilibré',
      description: 'Trajet court, bonnes chances',
    },
    maxChances: {
      name: 'Maximiser mes chances',
      description: 'Plus de chances, parfois plus loin',
    },
  },
  drivingTitle: 'Au volant',
  alerts: {
    title: 'Alertes de proximité',
    description: 'Une notification à l’approche d’une place libre adaptée.',
    deniedTitle: 'Notifications désactivées pour Créneau',
    deniedMessage: 'Autorisez-les dans les réglages du téléphone, puis activez les alertes ici.',
  },
  voice: { title: 'Guidage vocal', description: 'Annonce les directions et le côté de la rue.' },
  units: { title: 'Unités', metric: 'Métriques (m, km)' },
  appearance: { title: 'Apparence', system: 'Système', light: 'Clair', dark: 'Sombre' },
  language: { title: 'Langue', system: 'Système', en: 'English', fr: 'Français' },
};
