from uuid import UUID

from siteattest.auth.schemas import PasswordConfirmation


class OwnershipTransfer(PasswordConfirmation):
    member_id: UUID
