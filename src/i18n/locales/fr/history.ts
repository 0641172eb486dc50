import type { Translation } from '../../translation.types';
import type en from '../en/history';

export default {
  eyebrow: 'Carnet d’entraînement',
  filter: 'Afficher',
  all: 'Tout',
  tests: 'Tests',
  empty: {
    sessions: {
      title: 'Pas encore de séance',
      message: 'Une séance apparaît ici une fois terminée et enregistrée.',
      action: 'Choisir un entraînement',
    },
    tests: {
      title: 'Aucun test enregistré',
      message: 'Tes tests 3×45 apparaissent ici une fois enregistrés. Ceux des athlètes sont dans le Club.',
      action: 'Aller au test',
    },
  },
} satisfies Translation<typeof en>;
