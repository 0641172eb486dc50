import type { Translation } from '../../translation.types';
import type en from '../en/club';

export default {
  eyebrow: 'Tes athlètes',
  add: 'Ajouter un athlète',
  new: 'Nouvel athlète',
  edit: 'Modifier l’athlète',
  alias: 'Nom ou pseudo',
  aliasHint: 'Il figure sur son PDF. Pour un enfant, les initiales suffisent.',
  startTest: 'Lancer le test',
  tests: 'Tests',
  tested_one: '{{count}} test, le {{date}}',
  tested_other: '{{count}} tests, le dernier le {{date}}',
  untested: 'Pas encore de test',
  firstTest: 'Le premier test bien suivi par la caméra devient sa référence.',
  empty: {
    title: 'Pas encore d’athlète',
    message: 'Chaque athlète a ses tests, sa référence et son PDF. Rien de cela ne touche ton entraînement.',
  },
  delete: {
    label: 'Supprimer l’athlète',
    title: 'Supprimer {{alias}} ?',
    message: 'Tous ses tests sont supprimés aussi. C’est définitif.',
  },
} satisfies Translation<typeof en>;
