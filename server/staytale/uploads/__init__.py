"""Uploaded images and documents, served through signed URLs."""
