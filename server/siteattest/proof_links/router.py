from fastapi import APIRouter

router = APIRouter(tags=["proof_links"])
public_router = APIRouter(tags=["proof_links"])
