// Translated by a language model.
export const legal = {
	privacy: {
		title: "Política de privacidad",
		sections: {
			sale: {
				heading: "Tus datos nunca se venden",
				body: "Tern no tiene publicidad ni rastreo. Solo usamos tus datos para ofrecer las funciones que utilizas.",
			},
			account: {
				heading: "Tu cuenta",
				body: "Guardamos tu nombre, nombre de usuario, correo o teléfono, país, zona horaria y ajustes, y un hash de tu contraseña. Los demás ven tu nombre y tu nombre de usuario, nunca tu correo ni tu número.",
			},
			calls: {
				heading: "Tus llamadas",
				body: "Las llamadas se cifran entre tu teléfono y nuestro servidor, no de extremo a extremo, y no se graban. Guardamos quién participó, cuándo y durante cuánto tiempo. Para que suene tu teléfono, enviamos el nombre de quien llama o del grupo por el servicio de notificaciones de Apple o Google.",
			},
			meetings: {
				heading: "Tus reuniones",
				body: "Guardamos el título, la hora y los miembros de cada reunión. Si el anfitrión puede grabar, se te avisa antes de unirte, y hay un aviso visible durante la grabación. La voz grabada se envía a nuestro servicio de transcripción, y la transcripción, con los nombres de quienes hablan, al proveedor del modelo de Juno. El anfitrión y los invitados pueden abrir la grabación, la transcripción y el resumen hasta que el anfitrión elimine la reunión. Al eliminar tu cuenta se eliminan las reuniones que organizaste y tus intervenciones en todas las transcripciones; los demás anfitriones conservan sus grabaciones y resúmenes.",
			},
			messages: {
				heading: "Tus mensajes",
				body: "Los mensajes se cifran de camino a nuestro servidor y donde se guardan en tu teléfono. Se conservan en el servidor para sincronizar todos tus dispositivos. Un mensaje programado espera allí hasta que se envía o lo eliminas. Los chats no tienen cifrado de extremo a extremo.",
			},
			media: {
				heading: "Fotos, videos y archivos",
				body: "La ubicación y otros datos de la cámara se quitan de las fotos y los videos antes de que alguien los reciba. Lo que envías como archivo queda tal cual. Eliminamos un adjunto cuando el último mensaje que lo usa se elimina o desaparece. Cualquiera en Tern puede ver tu foto de perfil.",
			},
			assistant: {
				heading: "Juno",
				body: "Juno está desactivado hasta que aceptas usarlo. Entonces tu pregunta, su contexto, tu nombre, idioma y zona horaria, y los mensajes que decidas compartir pasan por nuestro servidor a un proveedor de modelos de IA. También los títulos y las horas de tus tareas pendientes y de dos días de tu calendario cuando preguntas por tu día, y un mensaje de voz cuando lo transcribes. No los guardamos ni registramos de forma legible, salvo que denuncies una respuesta. Tus temas se guardan cifrados con una clave que solo tienen tus teléfonos. La voz se convierte en texto en tu teléfono cuando es posible y, si no, mediante su servicio de voz. Puedes desactivar Juno en Ajustes.",
			},
			contacts: {
				heading: "Tus contactos",
				body: "Si lo permites, los números de tus contactos se envían a nuestro servidor para encontrar a tus conocidos. Se comparan y después se descartan. Los nombres nunca salen de tu teléfono.",
			},
			reports: {
				heading: "Bloqueos y denuncias",
				body: "Guardamos la lista de personas que bloqueas. Cuando alguien denuncia un mensaje o una respuesta de Juno, guardamos una copia de su texto para revisarlo, aunque se elimine el original.",
			},
			notifications: {
				heading: "Notificaciones",
				body: "Las notificaciones llegan a tu teléfono a través de Apple o Google, con el nombre del remitente y el inicio del mensaje. Desactiva la vista previa en Ajustes para omitir ambos. El texto de un mensaje temporal nunca se incluye.",
			},
			planner: {
				heading: "Tus tareas y calendarios",
				body: "Las tareas se conservan en el servidor para sincronizar todos tus dispositivos. Si conectas Google u Outlook, guardamos la dirección de tu cuenta, sus tokens de acceso cifrados y los títulos y las horas de sus eventos, y le enviamos los títulos y las fechas límite de tus tareas. Al desconectarla se borra lo que guardamos. Los demás eventos del calendario de tu teléfono solo salen de él cuando preguntas a Juno por tu día o usas «Buscar hora», y no los guardamos. Si compartes tu disponibilidad, las personas de tus grupos y aquellas a las que has escrito pueden saber cuándo estás libre, pero nunca cuáles son tus eventos.",
			},
			billing: {
				heading: "Tu plan y tu equipo",
				body: "Apple o Google cobra tu pago y recibe un identificador aleatorio de tu cuenta. Guardamos el estado de tu suscripción y nunca vemos tus datos de pago. Si te unes a un equipo, su administrador ve el total de mensajes, minutos de llamada y reuniones del equipo, nunca su contenido ni con quién fueron.",
			},
			activity: {
				heading: "Tu actividad",
				body: "Solo las personas a las que has escrito directamente pueden ver cuándo estás en línea. Puedes desactivar la última conexión y las confirmaciones de lectura en Ajustes.",
			},
			crashes: {
				heading: "Dispositivos e informes de fallos",
				body: "Guardamos el modelo y la versión del sistema de cada teléfono en el que inicias sesión. Si Tern falla, se envía un informe a Firebase Crashlytics, un servicio de Google, con esos datos, un identificador de instalación y dónde ocurrió el fallo. Nunca incluye mensajes ni nombres. Puedes desactivar los informes en Ajustes.",
			},
			deletion: {
				heading: "Exportar y eliminar",
				body: "Puedes exportar tus datos o eliminar tu cuenta en Ajustes. Al eliminarla se borran de inmediato tu perfil, tus mensajes y sus copias reenviadas, archivos, temas de Juno, reuniones y tareas. Los demás ven mensajes vacíos de «Cuenta eliminada». Conservan las grabaciones y los resúmenes de las reuniones que organizaron, las tareas que crearon a partir de tus mensajes y lo que hayan copiado o guardado.",
			},
			retention: {
				heading: "Cuánto tiempo los guardamos",
				body: "Guardamos tus datos mientras tengas una cuenta. Al cerrar sesión se borran de tu teléfono. Nuestros registros no contienen mensajes, correos ni números de teléfono.",
			},
		},
	},
	terms: {
		title: "Condiciones del servicio",
		sections: {
			eligibility: {
				heading: "Quién puede usar Tern",
				body: "Debes tener al menos 13 años, o más si lo exige la ley de tu país. No compartas tu contraseña: eres responsable de lo que se haga con tu cuenta.",
			},
			content: {
				heading: "Tu contenido",
				body: "Lo que escribes y compartes es tuyo. Nos permites guardarlo y entregarlo a las personas que elijas, y nada más.",
			},
			conduct: {
				heading: "Qué no está permitido",
				body: "No toleramos el abuso ni el contenido ofensivo. No uses Tern para acosar, amenazar, estafar o suplantar a nadie, enviar spam, explotar a menores ni compartir nada ilegal. Podemos suspender las cuentas que lo hagan.",
			},
			subscriptions: {
				heading: "Suscripciones",
				body: "Pro y Business se renuevan cada mes hasta que canceles en App Store o Google Play, que también gestionan los reembolsos. Eliminar la app o tu cuenta no las cancela. Los mensajes a Juno sin límite están sujetos a un uso razonable de 1000 al día.",
			},
			emergencies: {
				heading: "Sin llamadas de emergencia",
				body: "Tern no puede llamar a los servicios de emergencia. Usa la app de llamadas de tu teléfono.",
			},
			availability: {
				heading: "El servicio",
				body: "Trabajamos para que Tern esté disponible, pero no podemos prometer que siempre lo esté. En la medida en que la ley lo permita, se ofrece tal cual. Puedes dejar de usarlo cuando quieras.",
			},
		},
	},
};
