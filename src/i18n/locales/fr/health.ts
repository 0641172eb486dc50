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
  found: 'À jour',
  sessions: 'Séances de taekwondo, de renforcement et de course',
  waiting_one: '{{count}} séance en attente. Nouvel essai à chaque ouverture de l’app.',
  waiting_other: '{{count}} séances en attente. Nouvel essai à chaque ouverture de l’app.',
  lastSync: 'Dernière synchronisation : {{day}}, {{time}}',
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
} satisfies Translation<typeof en>;
