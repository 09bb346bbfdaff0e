import type { about as english } from '../en/about';

export const about: typeof english = {
  title: 'À propos',
  appName: 'Créneau',
  tagline: 'Se garer dans la rue à Paris, en direct',
  version: 'Version {{version}}',
  serviceTitle: 'Bon à savoir',
  coverageTitle: 'Zone couverte',
  signageTitle: 'La signalisation fait foi',
  privacy: {
    title: 'Confidentialité',
    location: {
      title: 'Position utilisée uniquement quand l’app est ouverte',
      description:
        'Votre position sert à vous situer sur la carte et à calculer l’itinéraire. Elle n’est jamais conservée, partagée ni vendue.',
    },
    server: {
      title: 'Position transmise, jamais conservée',
      description:
        'Votre position et vos recherches sont envoyées à notre serveur pour calculer les itinéraires et trouver les adresses. Il ne les conserve pas.',
    },
    device: {
      title: 'Aucun compte',
      description: 'Vos préférences et vos favoris sont enregistrés sur votre téléphone.',
    },
    map: {
      title: 'Fond de carte Google',
      description:
        'Pour dessiner la carte, Google reçoit la zone affichée et des données techniques sur votre téléphone.',
    },
  },
  analytics: {
    title: 'Statistiques',
    label: 'Statistiques d’usage anonymes',
    on: 'Activées. Merci de votre aide.',
    off: 'Désactivées. Aucune statistique n’est envoyée.',
    footnote:
      'Seul le nom d’une action est envoyé, par exemple « guidage lancé », puis ajouté à un total quotidien. Sans position ni identifiant.',
  },
  credits: {
    title: 'Sources des données',
    openFailed: 'Impossible d’ouvrir {{url}}',
    streets: {
      source: '© les contributeurs d’OpenStreetMap',
      description: 'Rues et itinéraires · ODbL',
    },
    bays: { source: 'Ville de Paris', description: 'Emplacements de stationnement · ODbL' },
    addresses: { source: 'Base Adresse Nationale', description: 'Adresses · Licence Ouverte 2.0' },
    zones: { source: 'Insee et IGN', description: 'Limites des secteurs · Licence Ouverte' },
    map: { source: 'Google Maps', description: 'Fond de carte · Conditions d’utilisation' },
  },
};
