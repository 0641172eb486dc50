import type { Translation } from '../../translation.types';
import type en from '../en/videoTest';

export default {
  entry: 'Depuis une vidéo',
  about: 'Un test filmé plus tôt',
  set: 'Série {{n}}',
  picture: 'Une image de la vidéo, avec le squelette de l’athlète',
  pick: {
    choose: 'Choisir une vidéo',
    opening: 'Ouverture de la vidéo',
    clips: 'Un clip du test entier, ou un par série',
    clip: 'Un clip de la série',
    formats: 'MP4, MOV ou WebM, jusqu’à {{minutes}} minutes.',
    framing: 'Filmé de profil, de la tête aux pieds',
    framingDetail: 'Une caméra fixe et droite, à hauteur de hanche, donne le plus de mesures.',
    private: 'La vidéo reste sur cet appareil',
    privateDetail: 'Seul le résultat peut être enregistré.',
  },
  setUp: {
    title: 'Est-ce bien l’athlète ?',
    subtitle: 'Si le squelette est sur quelqu’un d’autre, touche l’athlète.',
    another: 'Autre moment',
    speed: 'La vidéo est-elle au ralenti ?',
    speedHint: 'Un ralenti ferait paraître chaque coup trop lent. Il doit être le même du début à la fin.',
    normal: 'Non',
    analyse: 'Analyser',
  },
  reading: {
    progress: 'Analysé',
    title: 'Suivi des coups de pied',
    subtitle: 'Les séries sont lues en parallèle, et les repos sont sautés.',
  },
  starts: {
    title: 'Vérifie les départs',
    subtitle:
      'Ils viennent des premiers coups. Pour en changer un, arrête la vidéo sur le signal et touche Départ ici.',
    here: 'Départ ici',
    at: 'À partir de {{time}}',
    overlap: 'Cette série commence avant la fin de la précédente. Déplace l’une des deux.',
    cutShort: 'La vidéo s’arrête {{seconds}} s avant la fin de cette série : il peut manquer des coups.',
    oddRest:
      'Le repos avant cette série a duré {{seconds}} s au lieu de {{rest}} s : le résultat risque de ne pas être comparable aux autres tests.',
    result: 'Voir le résultat',
  },
  problem: {
    count: 'Choisis un clip du test entier, ou {{sets}} clips à la fois, un par série.',
    countOne: 'Choisis un seul clip.',
    notVideo: '{{name}} n’est pas une vidéo lisible ici. Choisis un fichier MP4, MOV ou WebM.',
    codec:
      'Ce navigateur ne peut pas décoder {{name}}. Essaies-en un autre, ou enregistre la vidéo en H.264. Sur iPhone, c’est le format Le plus compatible.',
    tooLong: '{{name}} dure plus de {{minutes}} minutes. Raccourcis-la au test, puis choisis-la à nouveau.',
    tooShort:
      '{{name}} est trop courte. Le test compte {{sets}} séries de {{seconds}} s à vitesse normale. Si tu as un clip par série, choisis-les tous à la fois.',
    tooShortOne: '{{name}} est trop courte. La série dure {{seconds}} s à vitesse normale.',
    nobody: 'Personne n’a été trouvé dans {{name}}. L’athlète doit être visible de la tête aux pieds.',
    noKicks:
      'Aucun coup de pied trouvé. Vérifie que le squelette est sur l’athlète et que ses pieds sont dans l’image.',
    damaged:
      '{{name}} n’a pas pu être lue jusqu’au bout. Elle est peut-être abîmée ou copiée en partie. Copie-la à nouveau.',
    modelFailed: 'Le suivi des coups de pied ne s’est pas chargé. Recharge la page et réessaie.',
  },
} satisfies Translation<typeof en>;
