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
    month: 'Rien à afficher ce mois-ci. Touche un jour pour ajouter une séance.',
    match: {
      title: 'Aucun résultat',
      message: 'Rien ici ne correspond à ce filtre ou à cette recherche.',
      action: 'Tout afficher',
    },
  },
  search: 'Rechercher',
  searchHint: 'Notes et exercices',
  clear: 'Effacer la recherche',
  calendar: 'Calendrier',
  list: 'Liste',
  week: 'Semaine',
  band: { light: 'Légère', moderate: 'Modérée', hard: 'Dure', veryHard: 'Très dure' },
  exercise: { eyebrow: 'Exercice', best: 'Record : {{set}}' },
} satisfies Translation<typeof en>;
