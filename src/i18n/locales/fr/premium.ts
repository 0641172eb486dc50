import type { Translation } from '../../translation.types';
import type en from '../en/premium';

export default {
  title: 'Premium',
  subtitle: 'Les séances, ton état, le test caméra et les sauvegardes restent gratuits.',
  noPayment: 'Cette version ne prend aucun paiement. Premium démarre aussitôt, sans frais.',
  benefit: {
    tests: 'Enregistre tes tests et compare-les à ta référence',
    history: 'Tout ton historique d’entraînement',
    pdf: 'Rapports PDF des séances et des tests',
    club: 'Club : teste et suis tes athlètes',
  },
  planLabel: 'Formule',
  plan: { monthly: 'Mensuel', annual: 'Annuel' },
  see: 'Voir Premium',
  start: 'Activer Premium',
  restore: 'Restaurer l’achat',
  active: 'Premium est actif',
  until: '{{plan}}, jusqu’au {{date}}',
  neverDeletes: 'À la fin de Premium, l’historique ancien et le Club sont masqués. Rien n’est supprimé.',
  lapsed: 'Premium a pris fin le {{date}}. Tout ce que tu as enregistré est toujours sur cet appareil.',
  problem: {
    cancelled: 'L’achat a été annulé. Tu restes sur l’offre gratuite.',
    unreachable: 'La boutique n’a pas répondu ou a refusé. Tu restes sur l’offre gratuite. Réessaie.',
    nothingToRestore: 'La boutique n’a aucun abonnement en cours pour toi.',
  },
  locked: {
    club: {
      title: 'Le Club fait partie de Premium',
      message:
        'Fais passer le test 3×45 à tes athlètes, chacun avec son historique, sa référence et son PDF.',
    },
    history: {
      title: 'L’historique ancien fait partie de Premium',
      message:
        'L’offre gratuite affiche les {{days}} derniers jours. Le reste est conservé et compte toujours dans ta charge.',
    },
  },
} satisfies Translation<typeof en>;
