import type { Translation } from '../../translation.types';
import type en from '../en/data';

export default {
  title: 'Tus datos',
  subtitle:
    'Sin cuenta ni servidor: todo se queda en este dispositivo. Si lo pierdes, solo se salva lo que esté en una copia de seguridad.',
  kind: {
    sessions: 'Sesiones',
    tests: 'Tests guardados',
    athletes: 'Atletas del Club',
    checkIns: 'Registros matinales',
    healthDays: 'Días con datos de salud',
    importedWorkouts: 'Entrenamientos de otras apps',
    competitions: 'Competiciones',
  },
  stored: {
    title: 'En este dispositivo',
    about:
      '{{size}} MB en total, con tu perfil, las muestras de pulso y las rutas. El vídeo nunca se guarda.',
    none: 'De momento, solo tu perfil.',
  },
  backup: {
    title: 'Copia de seguridad',
    never: 'Aún no hay ninguna copia',
    last: 'Última copia: {{day}}',
    about: 'Un solo archivo con todo tu entrenamiento. Tú eliges dónde guardarlo.',
    exposed_one: 'Hay {{count}} registro nuevo o modificado sin copia de seguridad.',
    exposed_other: 'Hay {{count}} registros nuevos o modificados sin copia de seguridad.',
    start: 'Hacer una copia ahora',
    working: 'Creando la copia',
    failed: 'No se hizo la copia',
    ask: {
      title: '¿Guardaste el archivo?',
      message:
        'Guarda {{name}} fuera de este dispositivo. No está cifrado: quien lo tenga puede leer tus datos de salud, tus rutas y tus atletas.',
      yes: 'Sí, está guardado',
      no: 'Todavía no',
    },
    partial: 'Dañado en este dispositivo, así que no está completo en la copia',
  },
  reminder: { open: 'Hacer copia', later: 'Más tarde' },
  restore: {
    title: 'Restaurar una copia',
    subtitle: 'No se borra nada y no se incluye Premium.',
    find: {
      title: 'Busca tu copia de seguridad',
      message: 'Su nombre empieza por «taekwondo-backup». Verás qué contiene antes de restaurar nada.',
    },
    choose: 'Elegir un archivo',
    chooseAnother: 'Elegir otro archivo',
    checking: 'Comprobando el archivo',
    madeOn: 'Copia del {{day}}',
    span: 'Entrenamiento del {{from}} al {{to}}.',
    start: 'Restaurar esta copia',
    working: 'Restaurando',
    failed: 'No se restauró nada',
    done: 'Copia restaurada',
    added: 'Añadido',
    cutOff:
      'El archivo está incompleto, así que falta lo que seguía. Vuelve a copiarlo o descargarlo si puedes.',
    damaged: 'Dañado o imposible en el archivo',
    whose: {
      question: '¿De quién es esta copia?',
      mine: 'Mía',
      other: 'De otra persona',
      seems: {
        mine: 'Viene de otra instalación, con un perfil como el tuyo: {{profile}}.',
        other: 'Su perfil no se parece al tuyo: {{profile}}.',
      },
    },
    comes: 'Qué se añade',
    nothingComes: 'Ningún registro nuevo para este dispositivo.',
    differs_one: '{{count}} registro es distinto',
    differs_other: '{{count}} registros son distintos',
    newerIn: {
      file: '{{record}}: más reciente en el archivo',
      device: '{{record}}: más reciente en este dispositivo',
      all: 'En total, más recientes en el archivo: {{file}}. En este dispositivo: {{device}}.',
    },
    prefer: { newer: 'Conservar lo más reciente', device: 'Lo del dispositivo', file: 'Lo del archivo' },
    stays: 'Qué se queda',
    same_one: '{{count}} registro es igual en ambos.',
    same_other: '{{count}} registros son iguales en ambos.',
    nothingRemoved: 'Lo que solo está en este dispositivo se queda.',
    newBaseline: 'Con esta copia, tu referencia es el test del {{day}}: {{kicks}}.',
    profile: {
      comes: 'Tu perfil: {{inFile}}.',
      none: 'No se pudo leer el perfil. Se te pedirá después.',
      take: 'Usar el perfil del archivo',
      both: 'Archivo: {{inFile}}\nAquí: {{onDevice}}',
      taken: 'Tu perfil es el del archivo.',
      kept: 'Tu perfil no cambió.',
    },
    replaced_one: 'Se sustituyó {{count}} registro por el del archivo.',
    replaced_other: 'Se sustituyeron {{count}} registros por los del archivo.',
    kept_one: '{{count}} registro era distinto y se quedó el del dispositivo.',
    kept_other: '{{count}} registros eran distintos y se quedaron los del dispositivo.',
    undo: 'Deshacer la restauración',
    undone: 'Se deshizo la restauración. Todo está como antes.',
    undoFailed: 'No se deshizo la restauración',
    club: {
      only_one: 'Su {{count}} test puede ir al Club. No se toma nada más y nada pasa a ser tuyo.',
      only_other: 'Sus {{count}} tests pueden ir al Club. No se toma nada más y nada pasa a ser tuyo.',
      noTests: 'De la copia de otra persona solo se pueden tomar sus tests, y esta no tiene ninguno.',
      which: '¿Qué atleta?',
      new: 'Atleta nuevo',
      name: 'Nombre o alias',
      start: 'Añadir los tests al Club',
      done: 'Los tests están en el Club',
    },
  },
  refusal: {
    tooLarge: 'Una copia puede tener {{gigabytes}} GB como máximo.',
    empty: 'El archivo está vacío. Vuelve a copiarlo o descargarlo.',
    notBackup: 'No es una copia de esta app. Elige el archivo «taekwondo-backup», guardado como texto UTF-8.',
    cutOff: 'El archivo está incompleto. Vuelve a copiarlo o descargarlo.',
    brokenText:
      'El archivo se editó o se dañó tanto que no se encuentran sus registros. Usa una copia intacta.',
    newer: 'Esta copia se hizo con una versión más reciente. Actualiza la app y vuelve a intentarlo.',
    pastLimit:
      'Un registro del archivo supera los {{megabytes}} MB, tiene demasiadas partes o más de {{levels}} niveles. La app no escribe ninguno así: usa una copia intacta.',
    noProfile: 'El archivo no tiene perfil, así que no es una copia completa. Usa una copia intacta.',
  },
  failure: {
    diskFull: 'No queda espacio en el dispositivo. Libera un poco y vuelve a intentarlo.',
    other: 'Comprueba que el dispositivo tiene espacio libre y vuelve a intentarlo. ({{cause}})',
  },
  csv: {
    title: 'Hojas de cálculo',
    sessions: { title: 'Exportar sesiones', detail: 'CSV con esfuerzo, carga, zonas y notas' },
    days: { title: 'Exportar métricas diarias', detail: 'CSV con recuperación, sueño, VFC y carga' },
    tests: { title: 'Exportar tests', detail: 'CSV con cada serie, tuya y del Club' },
    failed: 'No se exportó nada',
  },
  deleteAll: {
    start: 'Borrar todos los datos',
    title: '¿Borrar todos los datos?',
    message:
      'Tu perfil, sesiones, tests, atletas y ajustes se borran de este dispositivo para siempre. Los archivos que compartiste y los entrenamientos de tu app de salud se quedan donde están.',
    confirm: 'Borrarlo todo',
    failed: 'No se borró todo',
    premium: 'Premium también termina en este dispositivo.',
  },
  fault: {
    damaged: {
      title: 'No se pueden leer tus datos',
      message:
        'La base de datos de este dispositivo está dañada. La app puede copiar todo lo legible a una nueva y decirte qué se perdió.',
    },
    newer: {
      title: 'Esta app está desactualizada',
      message:
        'Una versión más reciente guardó tus datos. Actualiza la app para abrirlos, o empieza sin ellos y restaura una copia de esta versión.',
    },
    otherTab: {
      title: 'Abierta en otra pestaña',
      message: 'Tus datos solo pueden estar abiertos en una pestaña. Cierra la otra y seguirás en esta.',
    },
    unavailable: {
      title: 'El almacenamiento no está disponible',
      message:
        'No se cambió nada. Comprueba que el dispositivo tiene espacio libre. En un navegador, usa una ventana que no sea privada.',
    },
    kept: 'La base de datos anterior nunca se sobrescribe. Sigue en este dispositivo hasta que elijas Borrar todos los datos.',
    startEmpty: {
      start: 'Empezar sin mis datos',
      title: '¿Empezar sin tus datos?',
      message:
        'La app se abre vacía y deja de usar la base de datos anterior. Podrás restaurar una copia más tarde.',
      confirm: 'Empezar de cero',
    },
    unsupported: {
      title: 'Este navegador no puede ejecutar la app',
      message:
        'Aquí falta: {{lacking}}. Abre la app en una dirección https, con una versión reciente de Chrome, Edge, Firefox o Safari.',
    },
    rescue: 'Conservar lo que se pueda leer',
    rescued: {
      all: 'No se perdió nada',
      some: 'Se conservó todo lo legible',
      next: 'Si tienes una copia, restáurala ahora para recuperar el resto.',
      lost: 'No se pudo leer',
    },
  },
  demo: { label: 'Demo: atleta de ejemplo, sensores simulados', reset: 'Reiniciar' },
  record: {
    profile: 'Perfil',
    athletes: 'Atleta',
    sessions: 'Sesión',
    tests: 'Test',
    baselines: 'Elección de referencia',
    checkIns: 'Registro matinal',
    healthDays: 'Datos de salud',
    importedWorkouts: 'Entrenamiento de otra app',
    competitions: 'Competición',
  },
  loss: {
    record: '{{record}}: se perdió',
    details: '{{record}}: se conserva, sin parte de su pulso, ruta, series o patadas',
    several: '{{record}}: puede faltar un número desconocido',
    showAll: 'Ver los {{n}}',
  },
  evictable: {
    notInstalled:
      'Este navegador puede borrar tu entrenamiento: Safari lo hace tras una semana sin visitas. Haz una copia e instala la app.',
    install: 'Instalar la app',
    how: 'En el menú Compartir o principal del navegador, elige Añadir a pantalla de inicio o Instalar. En un iPhone o iPad, restaura tu copia en la app instalada.',
    installed: 'Este navegador puede borrar sus datos si queda poco espacio. Haz copias a menudo.',
  },
} satisfies Translation<typeof en>;
