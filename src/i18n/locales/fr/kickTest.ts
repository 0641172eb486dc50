import type { Translation } from '../../translation.types';
import type en from '../en/kickTest';
import kickCoaching from './kickCoaching';
import kickResult from './kickResult';
import kickReview from './kickReview';

export default {
  ...kickCoaching,
  ...kickResult,
  ...kickReview,
  set: 'Série {{n}}',
  leg: { left: 'Gauche', right: 'Droite' },
  home: {
    eyebrow: 'Bandal chagui',
    subtitle:
      'Trois séries de 45 secondes à fond, en alternant les jambes. La caméra mesure chaque coup de pied.',
    start: 'Lancer le test',
    protocol: 'Trois séries de 45 secondes, chacune suivie de 30 secondes de repos',
    lastRest: 'Le dernier repos fait partie du test : il mesure la vitesse à laquelle ton pouls redescend.',
    placement: 'Installe la caméra',
    picture: 'Un téléphone à hauteur de hanche, à trois mètres d’un athlète qui frappe de profil',
    tips: {
      stand: 'Pose le téléphone à hauteur de hanche, à environ 3 m, avec tout ton corps dans l’image.',
      angle: 'Place-toi de profil et frappe vers le côté de l’image, à hauteur de hanche ou plus.',
      repeat: 'Garde le même endroit et une bonne lumière, pour pouvoir comparer les tests.',
    },
    privacy: 'La vidéo est analysée sur cet appareil. Elle n’est jamais enregistrée ni envoyée.',
    last: 'Dernier résultat',
    other: 'Autres tests',
    about: {
      'fskt-10': 'Dix secondes à fond. Sert aussi à essayer l’installation de la caméra.',
      'fskt-mult': 'Cinq séries de 10 secondes, séparées par 10 secondes de repos.',
    },
  },
  camera: {
    picture: 'Image de la caméra avec l’athlète suivi',
    front: 'Passer à la caméra avant',
    back: 'Passer à la caméra arrière',
    starting: 'Démarrage de la caméra…',
    denied: {
      title: 'Le test a besoin de la caméra',
      message:
        'Les coups sont comptés sur l’image de la caméra : sans elle, le test ne peut pas commencer. La vidéo n’est jamais enregistrée ni envoyée. Autorise la caméra dans les Réglages.',
    },
    noCamera: {
      title: 'Aucune caméra trouvée',
      message: 'Branche une caméra, ou fais le test sur un appareil qui en a une.',
    },
    cameraBusy: {
      title: 'La caméra n’a pas démarré',
      message: 'Ferme toute autre app qui l’utilise, puis réessaie.',
    },
    cameraLost: {
      title: 'La caméra s’est arrêtée',
      message: 'Elle a été débranchée, ou une autre app l’a prise.',
    },
    modelFailed: {
      title: 'Le suivi des coups ne s’est pas chargé',
      message:
        'Ferme les autres apps et réessaie. Dans un navigateur, utilise une version récente de Chrome, Edge ou Safari.',
    },
    browserSettings: {
      title: 'Autorise la caméra dans ce navigateur',
      message:
        'Choisis l’icône à côté de l’adresse, ouvre les paramètres du site et règle Caméra sur Autoriser. Reviens ensuite ici.',
    },
  },
  checklist: {
    title: 'Avant le test',
    club: 'Test du club',
    framing: 'Cadrage',
    framed: 'Tout le corps est visible',
    otherPerson: 'Mauvaise personne suivie ? Touche l’athlète dans l’image.',
    warmUp: 'Échauffement fait',
    warmUpDetail: 'Dix minutes et quelques coups rapides. Ni maladie ni douleur.',
    pulse: 'Le pouls ajoute la récupération, les calories et la VO₂ estimée.',
    start: 'Commencer',
    needsWarmUp: 'Confirme l’échauffement pour commencer.',
    handsFree: 'Touche, puis va te placer. Le test part tout seul.',
    walk: 'Va te placer.',
  },
  cue: {
    getReady: 'En garde',
    three: 'Trois',
    two: 'Deux',
    one: 'Un',
    go: 'Partez !',
    thirtyLeft: 'Encore trente secondes',
    fifteenLeft: 'Encore quinze. Garde la hauteur',
    fiveLeft: 'Cinq dernières. À fond !',
    stop: 'Stop. Repos',
    backToMark: 'Dix secondes. Reprends ta place',
    stopLast: 'Stop. Reste immobile et respire pendant {{seconds}} secondes',
    keepStill: 'Encore dix secondes. Ne bouge pas',
    done: 'Test terminé',
    stepIntoFrame: 'Entre dans le cadre',
    stopDone: 'Stop. Test terminé',
  },
  live: {
    countdown: 'En garde',
    set: 'Série {{n}} sur {{sets}}',
    rest: 'Repos {{n}} sur {{sets}}',
    stayStill: 'Reste immobile et respire',
    seconds: 'Secondes',
    stepIntoFrame: 'Entre dans le cadre',
    higher: 'Plus haut',
    slowCamera: 'Caméra trop lente',
    toBeat: 'À battre : {{n}}',
    beaten: '{{n}} battu !',
  },
  abort: {
    action: 'Arrêter le test',
    title: 'Arrêter le test ?',
    message: 'Le chrono tourne toujours. Un test interrompu n’est pas enregistré.',
    stay: 'Continuer',
    aborted: 'Test interrompu',
    background: 'L’app a quitté l’écran : la caméra n’a pas pu suivre le test.',
    camera: 'La caméra ou le suivi des coups s’est arrêté pendant le test.',
    next: 'Rien n’a été enregistré. Récupère complètement avant un nouvel essai.',
    again: 'Recommencer',
  },
} satisfies Translation<typeof en>;
