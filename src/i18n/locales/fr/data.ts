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
    competitions: 'Compétitions',
  },
  stored: {
    title: 'Sur cet appareil',
    about:
      '{{size}} Mo en tout, avec ton profil, les mesures de FC et les parcours. La vidéo n’est jamais enregistrée.',
    none: 'Pour l’instant, seulement ton profil.',
  },
  backup: {
    title: 'Sauvegarde',
    never: 'Pas encore de sauvegarde',
    last: 'Dernière sauvegarde : {{day}}',
    about: 'Un seul fichier avec tout ton entraînement. Tu choisis où il va.',
    exposed_one: '{{count}} élément nouveau ou modifié sans sauvegarde.',
    exposed_other: '{{count}} éléments nouveaux ou modifiés sans sauvegarde.',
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
    partial: 'Abîmé sur cet appareil, donc incomplet dans la sauvegarde',
  },
  reminder: { open: 'Sauvegarder', later: 'Plus tard' },
  restore: {
    title: 'Restaurer une sauvegarde',
    subtitle: 'Rien n’est supprimé, et Premium n’est pas transféré.',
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
    added: 'Ajouts',
    cutOff:
      'Le fichier s’arrête avant la fin : la suite manque. Copie-le ou télécharge-le de nouveau si tu peux.',
    damaged: 'Abîmé ou impossible dans le fichier',
    whose: {
      question: 'À qui est cette sauvegarde ?',
      mine: 'À moi',
      other: 'À quelqu’un d’autre',
      seems: {
        mine: 'Elle vient d’une autre installation, avec un profil proche du tien : {{profile}}.',
        other: 'Son profil ne ressemble pas au tien : {{profile}}.',
      },
    },
    comes: 'Ce qui arrive',
    nothingComes: 'Aucun élément nouveau pour cet appareil.',
    differs_one: '{{count}} élément diffère',
    differs_other: '{{count}} éléments diffèrent',
    newerIn: {
      file: '{{record}} : version du fichier plus récente',
      device: '{{record}} : version de l’appareil plus récente',
      all: 'En tout, plus récents dans le fichier : {{file}}. Sur cet appareil : {{device}}.',
    },
    prefer: { newer: 'Garder le plus récent', device: 'Ceux de l’appareil', file: 'Ceux du fichier' },
    stays: 'Ce qui reste',
    same_one: '{{count}} élément est identique des deux côtés.',
    same_other: '{{count}} éléments sont identiques des deux côtés.',
    nothingRemoved: 'Ce qui n’existe que sur cet appareil reste.',
    newBaseline: 'Avec cette sauvegarde, ta référence est le test du {{day}} : {{kicks}}.',
    profile: {
      comes: 'Ton profil : {{inFile}}.',
      none: 'Le profil est illisible. Il te sera demandé ensuite.',
      take: 'Utiliser le profil du fichier',
      both: 'Fichier : {{inFile}}\nIci : {{onDevice}}',
      taken: 'Ton profil est celui du fichier.',
      kept: 'Ton profil n’a pas changé.',
    },
    replaced_one: '{{count}} élément a été remplacé par celui du fichier.',
    replaced_other: '{{count}} éléments ont été remplacés par ceux du fichier.',
    kept_one: '{{count}} élément différait : celui de l’appareil est resté.',
    kept_other: '{{count}} éléments différaient : ceux de l’appareil sont restés.',
    undo: 'Annuler la restauration',
    undone: 'La restauration est annulée. Tout est comme avant.',
    undoFailed: 'La restauration n’a pas été annulée',
    club: {
      only_one:
        'Son {{count}} test peut aller dans le Club. Rien d’autre n’est repris, et rien ne devient à toi.',
      only_other:
        'Ses {{count}} tests peuvent aller dans le Club. Rien d’autre n’est repris, et rien ne devient à toi.',
      noTests: 'On ne peut reprendre que les tests de la sauvegarde d’un autre, et celle-ci n’en a pas.',
      which: 'Quel athlète ?',
      new: 'Nouvel athlète',
      name: 'Nom ou surnom',
      start: 'Ajouter les tests au Club',
      done: 'Les tests sont dans le Club',
    },
  },
  refusal: {
    tooLarge: 'Une sauvegarde fait {{gigabytes}} Go au plus.',
    empty: 'Le fichier est vide. Copie ou télécharge de nouveau la sauvegarde.',
    notBackup:
      'Ce n’est pas une sauvegarde de cette app. Choisis le fichier « taekwondo-backup », enregistré en texte UTF-8.',
    cutOff: 'Le fichier est incomplet. Copie ou télécharge de nouveau la sauvegarde.',
    brokenText:
      'Le fichier est trop modifié ou abîmé pour y retrouver ses éléments. Utilise une copie intacte.',
    newer: 'Cette sauvegarde vient d’une version plus récente. Mets l’app à jour, puis réessaie.',
    pastLimit:
      'Un élément du fichier dépasse {{megabytes}} Mo, a trop de parties ou plus de {{levels}} niveaux. L’app n’en écrit pas de tel : utilise une copie intacte.',
    noProfile:
      'Le fichier n’a pas de profil : ce n’est pas une sauvegarde entière. Utilise une copie intacte.',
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
    premium: 'Premium prend fin aussi sur cet appareil.',
  },
  fault: {
    damaged: {
      title: 'Tes données sont illisibles',
      message:
        'La base de données de cet appareil est abîmée. L’app peut copier tout ce qui reste lisible dans une nouvelle, et te dire ce qui est perdu.',
    },
    newer: {
      title: 'Cette app n’est pas à jour',
      message:
        'Une version plus récente a enregistré tes données. Mets l’app à jour, ou commence sans elles et restaure une sauvegarde de cette version.',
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
    unsupported: {
      title: 'Ce navigateur ne peut pas lancer l’app',
      message:
        'Il manque ici : {{lacking}}. Ouvre l’app à une adresse https, dans un Chrome, Edge, Firefox ou Safari récent.',
    },
    rescue: 'Garder ce qui est lisible',
    rescued: {
      all: 'Rien n’est perdu',
      some: 'Tout ce qui était lisible est gardé',
      next: 'Si tu as une sauvegarde, restaure-la pour retrouver le reste.',
      lost: 'Illisible',
    },
  },
  demo: { label: 'Démo : athlète fictif, capteurs simulés', reset: 'Réinitialiser' },
  record: {
    profile: 'Profil',
    athletes: 'Athlète',
    sessions: 'Séance',
    tests: 'Test',
    baselines: 'Choix de la référence',
    checkIns: 'Bilan du matin',
    healthDays: 'Données de santé',
    importedWorkouts: 'Entraînement d’une autre app',
    competitions: 'Compétition',
  },
  loss: {
    record: '{{record}} : perte complète',
    details: '{{record}} : il manque une partie du pouls, du parcours, des séries ou des coups',
    several: '{{record}} : il peut en manquer un nombre inconnu',
    showAll: 'Afficher les {{n}}',
  },
  evictable: {
    notInstalled:
      'Ce navigateur peut effacer ton entraînement : Safari le fait après une semaine sans visite. Fais une sauvegarde et installe l’app.',
    install: 'Installer l’app',
    how: 'Dans le menu Partager ou principal du navigateur, choisis Sur l’écran d’accueil ou Installer. Sur iPhone ou iPad, restaure ta sauvegarde dans l’app installée.',
    installed: 'Ce navigateur peut effacer ses données si l’espace manque. Sauvegarde souvent.',
  },
} satisfies Translation<typeof en>;
