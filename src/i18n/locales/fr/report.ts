import type { Translation } from '../../translation.types';
import type en from '../en/report';

export default {
  eyebrow: 'Bilan de séance',
  saved: 'Séance enregistrée',
  averageZone: 'Zone {{zone}} en moyenne',
  intensityFelt: 'Intensité, d’après l’effort que tu as indiqué.',
  intensityMeasured: 'Intensité : ta FC moyenne, en part de ta réserve cardiaque.',
  duration: 'Durée',
  effort: 'Effort',
  rounds: 'Rounds',
  workTime: 'Temps de travail',
  sets: 'Séries',
  reps: 'Rép.',
  volume: 'Volume',
  setNumber: 'Série {{number}}',
  loadFromTrimp: 'La charge est le TRIMP tiré de ta fréquence cardiaque.',
  loadFromEffort: 'La charge vient de ton effort : RPE {{rpe}} × {{minutes}} min ÷ 10.',
  heartRate: 'Fréquence cardiaque',
  avgPulse: 'FC moyenne',
  peakPulse: 'Pic de FC',
  pulseTime: 'Temps avec FC',
  calories: 'Calories (estimées)',
  curveLabel: 'Fréquence cardiaque de la séance : moyenne {{average}}, pic {{peak}} battements par minute.',
  shadedRounds: 'Les rounds sont grisés.',
  zoneBasis: 'Les zones reposent sur une FC de repos de {{rest}} et une FC maximale de {{max}}.',
  assumed: '{{bpm}} (supposée)',
  round: 'Round',
  work: 'Travail',
  rest: 'Repos',
  peak: 'Pic',
  change: 'Baisse',
  roundsKey:
    'Le pic est en bpm. La baisse est l’évolution de la FC sur les {{seconds}} premières secondes de repos.',
  insights: 'À retenir',
  nextSteps: 'La suite',
  nextDay: 'À venir',
  nextTime: 'La prochaine fois',
  insight: {
    first:
      'Ta première séance de ce type, avec une charge de {{load}}. Elle servira de repère aux suivantes.',
    againstLast: 'Une charge de {{load}}, contre {{last}} la dernière fois.',
    usual: 'Une charge de {{load}}, proche de tes {{usual}} habituels pour cet entraînement.',
    heavier: 'Grosse séance : une charge de {{load}}, soit {{change}} de plus que tes {{usual}} habituels.',
    lighter: 'Séance légère : une charge de {{load}}, soit {{change}} de moins que tes {{usual}} habituels.',
    feltHarder:
      'Le ressenti dépasse ce que montre ta FC : RPE {{rpe}}, alors que {{bpm}} bpm donnent d’habitude environ {{expected}}.',
    feltEasier:
      'Le ressenti est plus facile que ne le montre ta FC : RPE {{rpe}}, alors que {{bpm}} bpm donnent d’habitude environ {{expected}}.',
    hardTime: 'Tu as passé {{time}} en zones 4 et 5, soit {{share}} du temps mesuré.',
    weekUp:
      'Ta charge sur sept jours est de {{week}}, soit {{change}} de plus que les {{previous}} de la semaine précédente.',
    weekDown:
      'Ta charge sur sept jours est de {{week}}, soit {{change}} de moins que les {{previous}} de la semaine précédente.',
    weekSteady:
      'Semaine régulière : une charge de {{week}} sur sept jours, après {{previous}} la semaine précédente.',
    longRests:
      'Rapport travail-repos de {{ratio}} pour 1 : rounds de {{work}}, repos de {{rest}}. En combat, c’est 2 pour 1.',
    matchRests:
      'Rapport travail-repos de {{ratio}} pour 1 : rounds de {{work}}, repos de {{rest}}. C’est dans l’esprit du 2 pour 1 du combat.',
    recoveryHeld: 'Ta FC a baissé de {{drop}} bpm en {{seconds}} s entre les rounds, et ce jusqu’à la fin.',
    recoveryFaded:
      'La récupération a ralenti : en {{seconds}} s de repos, ta FC baissait de {{early}} bpm au début et de {{late}} à la fin.',
    paceEven: 'Allure régulière : {{first}} sur la première moitié, {{second}} sur la seconde.',
    paceRose: 'Tu as fini {{change}} plus vite qu’au départ : {{first}}, puis {{second}}.',
    paceFaded:
      'Ton allure a baissé de {{change}} : {{first}} sur la première moitié, {{second}} sur la seconde.',
    longestRun: 'Ta plus longue course de ce type : {{distance}}, contre {{previous}}.',
    fastestRun: 'Ta course la plus rapide sur cette distance ou plus : {{pace}}, contre {{previous}}.',
    mostRounds: 'Ton record de rounds en une séance : {{rounds}}, contre {{previous}}.',
    mostVolume: 'Ton plus gros volume en musculation : {{volume}}, contre {{previous}}.',
    harderThanRated:
      'Ta FC montre plus qu’un RPE de {{rpe}} : {{time}} en zones 4 et 5, c’est une séance dure.',
    shortRests:
      'Rounds de {{work}}, repos de {{rest}} : à {{ratio}} pour 1, les repos étaient bien plus courts que le 2 pour 1 du combat.',
    bestSet: 'Nouveau record ({{exercise}}) : {{set}}, contre {{previous}}.',
    neglected: 'Pas coché depuis un moment : {{items}}.',
  },
  step: {
    sleepAndFuel: 'Arrive après avoir bien dormi et bien mangé, et vois si la même FC te paraît plus facile.',
    holdWeek: 'Garde la semaine autour de {{week}} avant d’en ajouter.',
    shortenRests: 'Pour travailler au rythme du combat, ramène les repos à {{rest}}.',
    breatheInRests:
      'Reste debout et expire longuement entre les rounds. Arrête quand la récupération ralentit.',
    startSlower: 'Pars à {{pace}} et tiens cette allure.',
    repeatLift: 'Refais {{set}} ({{exercise}}) proprement avant d’aller plus loin.',
  },
  delete: {
    label: 'Supprimer la séance',
    title: 'Supprimer cette séance ?',
    message: 'Ta charge et ta récupération sont recalculées. Tu auras quelques secondes pour annuler.',
    done: 'Suppression faite',
  },
  rate: 'Noter',
  hardTitle: '{{time}} en Z4–5',
  hardShare: 'La part de la séance, repos compris, passée à l’intensité du combat.',
  hardTime: 'Temps en Z4–5',
  partPulse: 'Quand la FC était mesurée',
  loadFromBoth:
    'La charge est un TRIMP de {{trimp}}, plus {{felt}} pour le temps sans FC : RPE {{rpe}} × {{minutes}} min ÷ 10.',
  hold: 'Maintien',
  setsKey: '+ s’ajoute au poids du corps, et − est une assistance. Le volume ne compte pas le corps.',
  untimedRounds: 'Hors chrono : {{rounds}} de plus.',
  practised: 'Travaillé',
  technique: 'Technique',
  repeats: 'Fois',
  exercises: 'Historique et records',
  topSet: 'Meilleure série : {{set}}',
  class: {
    eyebrow: 'Bilan du cours',
    saved: 'Cours enregistré',
    part: 'Partie',
    parts: 'Ouvrir ou modifier une partie',
    partOf: 'Partie d’un cours',
    delete: { label: 'Supprimer le cours', title: 'Supprimer toutes les parties de ce cours ?' },
  },
} satisfies Translation<typeof en>;
