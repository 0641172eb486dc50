import type { Translation } from '../../translation.types';
import type en from '../en/health';

export default {
  reads: 'Ce que l’app lit',
  writes: 'Ce qu’elle écrit',
  metric: {
    sleep: 'Sommeil',
    hrv: 'VFC',
    restingHr: 'FC de repos',
    vo2: 'VO₂ max',
    workouts: 'Séances d’autres apps',
  },
  sessions: 'Séances de taekwondo, de renforcement et de course',
  waiting_one: '{{count}} séance en attente. Nouvel essai à chaque ouverture de l’app.',
  waiting_other: '{{count}} séances en attente. Nouvel essai à chaque ouverture de l’app.',
  lastSync: 'Dernière synchronisation\u00a0: {{day}}, {{time}}',
  nothing:
    'Rien n’est arrivé de {{store}}. Vérifie les autorisations, et que ton appareil y enregistre ses données.',
  sync: 'Synchroniser',
  permissions: 'Modifier les autorisations',
  disconnect: 'Arrêter la synchronisation',
  failed: 'L’app de santé ne répond pas. Réessaie.',
  none: 'Pas d’app de santé ici',
  elsewhere:
    'Sur un téléphone, l’app lit Apple Health ou Health Connect. Ici, un bilan de dix secondes chaque matin rend le même service.',
  install:
    'Installe ou mets à jour Health Connect, puis rouvre cette app. D’ici là, un bilan de dix secondes chaque matin rend le même service.',
  checkIn: 'Bilan du matin',
  latest: 'Dernière donnée\u00a0: {{day}}',
  unread: 'Lecture impossible. Essaie de synchroniser.',
  unreadFrom: 'Non lu depuis {{store}}',
  rate: {
    title: 'Évalue cet entraînement',
    type: 'Type le plus proche',
    pulse: {
      reading: 'Lecture du pouls dans l’app de santé…',
      found: 'La séance reprend {{time}} de pouls de l’app de santé.',
      none: 'Aucun pouls trouvé\u00a0: ton effort fixe la charge.',
      failed:
        'Lecture du pouls impossible. Reviens plus tard, ou enregistre\u00a0: ton effort fixera la charge.',
    },
  },
} satisfies Translation<typeof en>;
