import type { Translation } from '../../translation.types';
import type en from '../en/settings';

export default {
  devices: { title: 'Capteurs cardio', detail: 'Ceinture cardio et montre' },
  health: { title: 'Accès santé', detail: 'Sommeil, VFC et séances d’autres apps' },
  subscription: 'Abonnement',
  free: 'Offre gratuite',
  data: { title: 'Tes données', detail: 'Sauvegarder, restaurer, exporter ou tout supprimer' },
  errors: {
    title: 'Partager le journal des erreurs',
    none: 'Aucune erreur enregistrée',
    kept_one: '{{count}} entrée, sans données personnelles',
    kept_other: '{{count}} entrées, sans données personnelles',
    failed: 'Le journal n’a pas pu être partagé.',
  },
  notMedical: 'Une aide à l’entraînement, pas un dispositif médical.',
} satisfies Translation<typeof en>;
