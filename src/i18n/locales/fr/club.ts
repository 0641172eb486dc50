import type { Translation } from '../../translation.types';
import type en from '../en/club';
import roster from './clubRoster';
import squad from './clubSquad';
import testFile from './clubTestFile';

export default {
  ...roster,
  ...squad,
  ...testFile,
  athletes_one: '{{count}} athlète',
  athletes_other: '{{count}} athlètes',
  search: 'Chercher un nom',
  nobody: 'Personne ne correspond à la recherche ou au filtre.',
  import: 'Importer',
  eyebrow: 'Tes athlètes',
  add: 'Ajouter un athlète',
  new: 'Nouvel athlète',
  edit: 'Modifier l’athlète',
  alias: 'Nom ou pseudo',
  aliasHint: 'Il figure sur son PDF. Pour un enfant, les initiales suffisent.',
  startTest: 'Lancer le test',
  tests: 'Tests',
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
