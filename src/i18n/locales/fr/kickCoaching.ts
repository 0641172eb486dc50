import type { Translation } from '../../translation.types';
import type en from '../en/kickCoaching';

export default {
  weakLeg: { left: 'gauche', right: 'droite' },
  finding: {
    noKicks:
      'Aucun coup n’a été compté. Un coup compte quand le pied monte à peu près à hauteur de hanche, puis redescend.',
    flagged: 'Une partie du test a échappé à la caméra : n’en tire rien sur le rythme ou l’équilibre.',
    heldPace: 'Tu as tenu ton rythme sur toutes les séries.',
    someFade: 'Tu as perdu {{pct}} entre ta meilleure série et la pire, une baisse modérée.',
    faded: 'Tu as perdu {{pct}} entre ta meilleure série et la pire. Cela se verrait au troisième round.',
    slowStart:
      'Tes séries diffèrent de {{pct}}, mais tu as fini au moins aussi vite qu’au début. Tu en avais encore sous le pied.',
    fadesInSet:
      'Dans les séries, les {{seconds}} dernières secondes étaient {{pct}} plus lentes que les premières.',
    tooLow_one: '{{count}} tentative était trop basse pour compter.',
    tooLow_other: '{{count}} tentatives étaient trop basses pour compter.',
    fewerKicks: 'Ta jambe {{leg}} a moins travaillé : l’asymétrie est de {{pct}}.',
    quickRecovery: 'Ton pouls a baissé de {{count}} bpm en {{recovery}} secondes, une récupération rapide.',
    slowRecovery: 'Ton pouls n’a baissé que de {{count}} bpm en {{recovery}} secondes.',
    noRecovery: 'Ton pouls n’avait pas commencé à baisser après {{recovery}} secondes.',
    emptySet: 'Une série n’a aucun coup compté : le total ne dit donc pas grand-chose.',
    decrement: 'Ton total est inférieur de {{pct}} à cinq séries à ton meilleur rythme.',
    setupSound:
      'L’installation fonctionne : la caméra a pu mesurer la vitesse et la hauteur. Laisse-la en place pour un test plus long.',
    setupPoor: 'Avec cette installation, la caméra a pu compter, mais pas tout mesurer.',
  },
  advice: {
    retest: 'La suite : vérifie la place de la caméra et la lumière, puis refais le test après du repos.',
    intervals:
      'La suite : deux fois par semaine, 6 × 20 secondes à fond sur raquette, avec 40 secondes de repos.',
    allOut: 'La suite : pars à fond dès la première seconde de la série 1, sans rien garder.',
    height: 'La suite : travaille sur une raquette à hauteur de hanche, en montant d’abord le genou.',
    weakLeg:
      'La suite : commence chaque exercice sur raquette par la jambe {{leg}}, et donne-lui une série de plus.',
    aerobic:
      'La suite : ajoute deux footings faciles de 30 minutes par semaine, pour mieux récupérer entre les rounds.',
    restFirst:
      'La suite : la fatigue peut l’expliquer, alors prends quelques jours légers avant de changer de plan.',
    carryOn: 'La suite : garde ton plan, et refais le test dans trois semaines.',
    whenFresh: 'La suite : refais le test en entier un jour où tu es en forme.',
  },
  child: {
    someFade: 'Tu as un peu ralenti vers la fin. Ça arrive à tout le monde.',
    faded: 'Tu as commencé vite, puis la fatigue est venue. C’est normal à ton âge.',
    decrement: 'Certaines séries étaient plus rapides que d’autres. C’est normal à ton âge.',
    slowStart: 'Il te restait plein d’énergie à la fin.',
    fadesInSet: 'Tes premiers coups étaient plus rapides que les derniers.',
    fewerKicks: 'Ta jambe {{leg}} a frappé moins souvent que l’autre.',
    intervals: 'La suite : fais de petits jeux de coups de pied en cours, avec beaucoup de repos entre eux.',
    allOut: 'La suite : cherche un rythme que tu peux garder du début à la fin.',
    weakLeg: 'La suite : en cours, commence par la jambe {{leg}}, pour que les deux apprennent.',
    restFirst:
      'La suite : les scores montent et descendent quand on grandit. Profite des cours, et réessaie dans quelques semaines.',
    carryOn: 'La suite : continue à t’amuser en cours, et réessaie dans quelques semaines.',
  },
} satisfies Translation<typeof en>;
