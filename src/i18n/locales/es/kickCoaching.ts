import type { Translation } from '../../translation.types';
import type en from '../en/kickCoaching';

export default {
  weakLeg: { left: 'izquierda', right: 'derecha' },
  finding: {
    noKicks:
      'No se contó ninguna patada. Una patada cuenta cuando el pie sube más o menos hasta la cadera y vuelve a bajar.',
    flagged: 'La cámara se perdió parte del test, así que no juzgues con él el ritmo ni el equilibrio.',
    heldPace: 'Mantuviste el ritmo en todas las series.',
    someFade: 'Perdiste un {{pct}} de tu mejor serie a la peor, una caída moderada.',
    faded: 'Perdiste un {{pct}} de tu mejor serie a la peor. Eso se notaría en un tercer asalto.',
    slowStart:
      'Tus series difieren un {{pct}}, pero acabaste al ritmo del principio o más rápido. Podías dar más.',
    fadesInSet:
      'Dentro de las series, los últimos {{seconds}} segundos fueron un {{pct}} más lentos que los primeros.',
    tooLow_one: '{{count}} intento fue demasiado bajo para contar.',
    tooLow_other: '{{count}} intentos fueron demasiado bajos para contar.',
    fewerKicks: 'Tu pierna {{leg}} trabajó menos: la asimetría es del {{pct}}.',
    quickRecovery: 'Tu pulso bajó {{count}} bpm en {{recovery}} segundos, una recuperación rápida.',
    slowRecovery: 'Tu pulso solo bajó {{count}} bpm en {{recovery}} segundos.',
    noRecovery: 'Tu pulso no había empezado a bajar a los {{recovery}} segundos.',
    emptySet: 'Una serie no tiene patadas contadas, así que el total dice poco.',
    decrement: 'Tu total quedó un {{pct}} por debajo de cinco series a tu mejor ritmo.',
    setupSound:
      'La colocación funciona: la cámara pudo medir la velocidad y la altura. Déjala así para un test más largo.',
    setupPoor: 'Con esta colocación la cámara pudo contar, pero no medirlo todo.',
  },
  advice: {
    retest: 'Ahora: revisa la posición de la cámara y la luz, y repite el test tras descansar.',
    intervals:
      'Ahora: dos veces por semana, 6 × 20 segundos de patadas a las paletas a tope, con 40 segundos de descanso.',
    allOut: 'Ahora: sal a tope desde el primer segundo de la serie 1, sin guardarte nada.',
    height: 'Ahora: practica con la paleta a la altura de la cadera y sube primero la rodilla.',
    weakLeg: 'Ahora: empieza cada ejercicio de paletas con la pierna {{leg}} y dale una serie más.',
    aerobic:
      'Ahora: añade dos carreras suaves de 30 minutos a la semana para recuperarte antes entre asaltos.',
    restFirst: 'Ahora: puede deberse al cansancio, así que tómate unos días suaves antes de cambiar el plan.',
    carryOn: 'Ahora: sigue con tu plan y repite el test dentro de tres semanas.',
    whenFresh: 'Ahora: repite el test entero un día que hayas descansado.',
  },
  child: {
    someFade: 'Al final fuiste un poco más despacio. Le pasa a todo el mundo.',
    faded: 'Empezaste rápido y te cansaste. Es normal a tu edad.',
    decrement: 'Unas series fueron más rápidas que otras. Es normal a tu edad.',
    slowStart: 'Al final aún te quedaba mucha energía.',
    fadesInSet: 'Tus primeras patadas fueron más rápidas que las últimas.',
    fewerKicks: 'Tu pierna {{leg}} pateó menos veces que la otra.',
    intervals: 'Ahora: juega en clase a juegos cortos de patadas, con mucho descanso entre ellos.',
    allOut: 'Ahora: busca un ritmo que puedas mantener de principio a fin.',
    weakLeg: 'Ahora: en clase, empieza con la pierna {{leg}}, para que aprendan las dos.',
    restFirst:
      'Ahora: las marcas suben y bajan mientras creces. Disfruta de las clases y prueba otra vez en unas semanas.',
    carryOn: 'Ahora: sigue disfrutando de las clases y prueba otra vez en unas semanas.',
  },
} satisfies Translation<typeof en>;
