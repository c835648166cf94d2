"""Serves sample ICS feeds, dated relative to the dev clock."""

from fastapi import APIRouter

router = APIRouter()
