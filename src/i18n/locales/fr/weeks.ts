import type { Translation } from '../../translation.types';
import type en from '../en/weeks';

export default {
  title: 'Douze semaines',
  chartHint: 'Ajuste pour changer de semaine.',
  kind: { run: 'Course', test: 'Tests', imported: 'Autres apps' },
  mark: { test: 'Jour de test', competition: 'Compétition', unwell: 'Maladie ou blessure' },
  unwellDays_one: '{{count}} jour d’arrêt',
  unwellDays_other: '{{count}} jours d’arrêt',
  competitions: 'Compétitions',
  invite: 'Ajoute une compétition pour le compte à rebours et l’affûtage.',
  open: 'Ta forme projetée pour {{name}}.',
  add: 'Ajouter une compétition',
  showPast: 'Voir les compétitions passées',
  name: 'Nom',
  remove: 'Supprimer cette compétition\u00a0?',
  today: 'aujourd’hui',
  tomorrow: 'demain',
  inDays: 'dans {{count}} jours',
  projection: 'Projection',
  present: 'À la charge actuelle',
  presentLoad: '{{load}} par semaine, comme ces derniers temps',
  taper: 'Avec affûtage',
  taperLoad: '{{load}} par semaine à partir du {{from}}',
  soFar: 'Forme jusqu’ici',
  chart: 'Forme jusqu’ici, et projetée jusqu’à la compétition',
  method:
    'Forme ce matin-là, si la charge est bien répartie. Le sommeil et la maladie ne se prévoient pas. La zone teintée est la fraîcheur.',
  notFresh:
    'Atteindre la fraîcheur demanderait de ne presque plus t’entraîner\u00a0: cet affûtage divise donc ta charge par deux.',
  noTaper: 'Tu atteins la fraîcheur sans affûtage.',
  tooEarly: 'Note une semaine d’entraînement pour voir ta forme projetée jusqu’à ce jour.',
} satisfies Translation<typeof en>;
