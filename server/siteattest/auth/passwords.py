from passlib.context import CryptContext

from siteattest.executors import PASSWORD_EXECUTOR, run_in_executor

password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19456, argon2__rounds=2, argon2__parallelism=1
)


async def hash_password(password: str) -> str:
    return await run_in_executor(PASSWORD_EXECUTOR, password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With `password_hash` None, passlib hashes a dummy value, so timing reveals no account."""
    return await run_in_executor(
        PASSWORD_EXECUTOR, password_context.verify, password, password_hash
    )
