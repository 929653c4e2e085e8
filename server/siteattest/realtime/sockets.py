import socketio

from siteattest.auth.access import require_active_member
from siteattest.auth.tokens import decode_access_token
from siteattest.errors import DomainError
from siteattest.realtime.events import get_room_name
from siteattest.resources import Resources


def register_socket_handlers(resources: Resources) -> None:
    async def accept_connection(socket_id: str, _environ: object, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            session_id = decode_access_token(str(token), resources.settings)
            actor = await resources.actor_loader.load_actor(session_id)
            require_active_member(actor)
        except DomainError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from error
        room_name = get_room_name(actor.company_id, actor.session_id)
        await resources.socket_server.enter_room(socket_id, room_name)

    resources.socket_server.on("connect", accept_connection)
