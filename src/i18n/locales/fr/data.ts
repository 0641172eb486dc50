import type { Translation } from '../../translation.types';
import type en from '../en/data';

export default {
  title: 'Tes données',
  subtitle:
    'Ni compte ni serveur : tout reste sur cet appareil. Si tu le perds, il ne reste que ta sauvegarde.',
  kind: {
    sessions: 'Séances',
    tests: 'Tests enregistrés',
    athletes: 'Athlètes du Club',
    checkIns: 'Bilans du matin',
    healthDays: 'Jours de données de santé',
    importedWorkouts: 'Entraînements d’autres apps',
  },
  stored: {
    title: 'Sur cet appareil',
    about:
      '{{size}} Mo en tout, avec ton profil, les mesures de FC et les parcours. La vidéo n’est jamais enregistrée.',
    evictable: 'Ce navigateur peut effacer ses données si l’espace manque. Sauvegarde souvent.',
  },
  backup: {
    title: 'Sauvegarde',
    never: 'Pas encore de sauvegarde',
    last: 'Dernière sauvegarde : {{day}}',
    about: 'Un seul fichier avec tout ton entraînement. Tu choisis où il va.',
    exposed_one: '{{count}} séance ou test sans sauvegarde.',
    exposed_other: '{{count}} séances et tests sans sauvegarde.',
    start: 'Sauvegarder maintenant',
    working: 'Sauvegarde en cours',
    failed: 'La sauvegarde n’a pas été faite',
    ask: {
      title: 'As-tu enregistré le fichier ?',
      message:
        'Garde {{name}} ailleurs que sur cet appareil. Il n’est pas chiffré : quiconque l’a peut lire tes données de santé, tes parcours et tes athlètes.',
      yes: 'Oui, c’est fait',
      no: 'Pas encore',
    },
  },
  reminder: { open: 'Sauvegarder', later: 'Plus tard' },
  restore: {
    title: 'Restaurer une sauvegarde',
    subtitle:
      'Ajoute ce qui manque sur cet appareil. Rien de ce qui s’y trouve n’est modifié, et Premium n’est pas transféré.',
    find: {
      title: 'Retrouve ta sauvegarde',
      message: 'Son nom commence par « taekwondo-backup ». Tu verras son contenu avant toute restauration.',
    },
    choose: 'Choisir un fichier',
    chooseAnother: 'Choisir un autre fichier',
    checking: 'Vérification du fichier',
    madeOn: 'Sauvegarde du {{day}}',
    span: 'Entraînement du {{from}} au {{to}}.',
    start: 'Restaurer cette sauvegarde',
    working: 'Restauration en cours',
    failed: 'Rien n’a été restauré',
    done: 'Sauvegarde restaurée',
    allHere: 'Tout le contenu du fichier est maintenant sur cet appareil.',
    nothingNew: 'Tout le contenu du fichier était déjà là : rien n’a changé.',
    added: 'Ajouts',
  },
  refusal: {
    tooLarge: 'Le fichier dépasse la limite de {{limit}} Mo. Vérifie que tu as bien choisi la sauvegarde.',
    empty: 'Le fichier est vide. Copie ou télécharge de nouveau la sauvegarde.',
    notBackup:
      'Ce n’est pas une sauvegarde de cette app. Choisis le fichier « taekwondo-backup », enregistré en texte UTF-8.',
    cutOff: 'Le fichier est incomplet. Copie ou télécharge de nouveau la sauvegarde.',
    brokenText: 'Le fichier a été modifié ou abîmé et n’est plus du JSON valide. Utilise une copie intacte.',
    newer: 'Cette sauvegarde vient d’une version plus récente. Mets l’app à jour, puis réessaie.',
    badRecord:
      'L’entrée {{place}} est absente, en double ou invalide. Utilise une copie intacte de la sauvegarde.',
  },
  failure: {
    diskFull: 'L’appareil n’a plus d’espace. Libère de la place, puis réessaie.',
    other: 'Vérifie que l’appareil a de l’espace libre, puis réessaie. ({{cause}})',
  },
  csv: {
    title: 'Tableurs',
    sessions: { title: 'Exporter les séances', detail: 'CSV avec effort, charge, zones et notes' },
    days: { title: 'Exporter les mesures du jour', detail: 'CSV avec récupération, sommeil, VFC et charge' },
    tests: { title: 'Exporter les tests', detail: 'CSV avec chaque série, pour toi et le Club' },
    failed: 'Rien n’a été exporté',
  },
  deleteAll: {
    start: 'Supprimer toutes les données',
    title: 'Supprimer toutes les données ?',
    message:
      'Ton profil, tes séances, tests, athlètes et réglages sont effacés de cet appareil pour de bon. Les fichiers partagés et les entraînements de ton app de santé restent où ils sont.',
    confirm: 'Tout supprimer',
    failed: 'Tout n’a pas été supprimé',
  },
  fault: {
    damaged: {
      title: 'Tes données sont illisibles',
      message:
        'La base de données de cet appareil est abîmée. Restaure ta dernière sauvegarde pour continuer.',
    },
    newer: {
      title: 'Cette app n’est pas à jour',
      message:
        'Une version plus récente a enregistré tes données. Mets l’app à jour pour les ouvrir, ou restaure une sauvegarde de cette version.',
    },
    otherTab: {
      title: 'Ouverte dans un autre onglet',
      message:
        'Tes données ne s’ouvrent que dans un onglet à la fois. Ferme l’autre, et celui-ci prendra le relais.',
    },
    unavailable: {
      title: 'Le stockage est indisponible',
      message:
        'Rien n’a été modifié. Vérifie que l’appareil a de l’espace libre. Dans un navigateur, évite la navigation privée.',
    },
    kept: 'L’ancienne base de données n’est jamais écrasée. Elle reste sur cet appareil jusqu’à ce que tu choisisses Supprimer toutes les données.',
    startEmpty: {
      start: 'Commencer sans mes données',
      title: 'Commencer sans tes données ?',
      message:
        'L’app s’ouvre vide et n’utilise plus l’ancienne base de données. Tu pourras restaurer une sauvegarde plus tard.',
      confirm: 'Repartir de zéro',
    },
  },
  demo: { label: 'Démo : athlète fictif, capteurs simulés', reset: 'Réinitialiser' },
} satisfies Translation<typeof en>;
