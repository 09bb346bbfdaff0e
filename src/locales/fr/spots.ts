import type { spots as english } from '../en/spots';

export const spots: typeof english = {
  type: {
    standard: 'Standard',
    delivery: 'Livraison',
    disabled: 'PMR',
    carpool: 'Covoiturage',
    evCharging: 'Recharge',
    shortStop: 'Arrêt minute',
  },
  condition: {
    delivery: 'Livraisons uniquement',
    disabled: 'Carte PMR obligatoire',
    carpool: 'Covoiturage uniquement',
    evCharging: 'Pendant la recharge uniquement',
    shortStop: 'Courte durée uniquement',
  },
  vehicleSize: {
    cityCar: 'Citadine',
    compact: 'Compacte',
    sedan: 'Berline',
    suv: 'SUV',
    van: 'Utilitaire',
  },
  status: { free: 'Libre', taken: 'Occupée', unknown: 'Non confirmée' },
  numberSide: { odd: 'Côté impair', even: 'Côté pair' },
  walkingTime: '{{duration}} à pied',
  indicativeNotice:
    'Informations données à titre indicatif. Les panneaux, le marquage au sol et les horodateurs font toujours foi.',
  noCandidate: 'Aucune place adaptée à proximité — élargissez vos filtres ou réessayez plus tard',
  lastTypeRequired: 'Gardez au moins un type de place pour recevoir des suggestions.',
  detail: {
    side: 'Côté',
    type: 'Type',
    maxSize: 'Gabarit maximal',
    lastUpdate: 'Mise à jour',
    numbers: { odd: 'Impair', even: 'Pair' },
    arrival: { left: 'À votre gauche', right: 'À votre droite' },
    justTaken: 'Cette place vient d’être prise. Revenez en arrière pour en choisir une autre.',
    permitNote:
      'Créneau ne peut pas vérifier vos droits. Ne vous garez ici qu’avec une carte valide et visible.',
    guide: 'Me guider',
  },
};
