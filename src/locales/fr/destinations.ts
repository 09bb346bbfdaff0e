import type { destinations as english } from '../en/destinations';

export const destinations: typeof english = {
  search: {
    field: 'Adresse',
    placeholder: { trip: 'Où allez-vous ?', save: 'Adresse à ajouter' },
    clear: 'Effacer la recherche',
    sections: { saved: 'Favoris', addresses: 'Adresses' },
    prompt: {
      trip: {
        title: 'Garez-vous au plus près',
        message:
          'Saisissez une rue ou une adresse des Batignolles pour voir les meilleures places alentour.',
      },
      save: {
        title: 'Ajouter un favori',
        message: 'Saisissez une rue ou une adresse des Batignolles, puis donnez-lui un nom.',
      },
    },
    loading: 'Recherche d’adresses en cours',
    noResults: 'Aucune adresse trouvée dans la zone couverte',
    offline: {
      title: 'Vous êtes hors ligne',
      message: 'La recherche d’adresse nécessite une connexion. Vos favoris restent disponibles.',
    },
    error: {
      title: 'La recherche ne répond pas',
      message: 'Vérifiez votre connexion, puis réessayez.',
    },
    save: 'Ajouter {{label}} aux favoris',
    unsave: 'Retirer {{label}} des favoris',
  },
  saved: {
    add: 'Ajouter',
    empty: {
      title: 'Pas encore de favori',
      message: 'Enregistrez vos adresses habituelles et trouvez une place à côté en un geste.',
      action: 'Ajouter un favori',
    },
    loadError: {
      title: 'Impossible de charger vos favoris',
      message: 'Rien n’a été supprimé.',
    },
    hint: 'Touchez un favori pour le renommer. Balayez vers la gauche pour le supprimer.',
    renameHint: 'Renomme ce favori',
    parkNearby: 'Se garer à proximité',
    parkNear: 'Se garer à proximité : {{label}}',
    delete: 'Supprimer',
    deleted: 'Favori « {{label}} » supprimé',
    undo: 'Annuler',
  },
  label: {
    addTitle: 'Nommer ce favori',
    renameTitle: 'Renommer le favori',
    field: 'Nom',
    placeholder: 'Maison, Travail, École…',
    save: 'Enregistrer',
    error: {
      empty: 'Saisissez un nom.',
      tooLong: '{{maxLength}} caractères au maximum.',
      duplicate: 'Un autre favori porte déjà ce nom.',
    },
  },
  dismiss: 'OK',
};
