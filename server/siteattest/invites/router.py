from fastapi import APIRouter

router = APIRouter(tags=["invites"])
public_router = APIRouter(tags=["invites"])
